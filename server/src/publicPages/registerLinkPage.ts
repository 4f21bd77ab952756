import type { Locale } from '@orilla/contract/common';
import type { FastifyInstance } from 'fastify';
import { hashSecret } from '../auth/secrets';
import type { ServerContext } from '../context';
import { compilePage, type PageSender } from './compilePage';
import { createPageRouteOptions } from './createPageRouteOptions';
import { getPageReader, type PageReader } from './getPageReader';

interface LinkPage {
  path: string;
  sendPage: PageSender;
  /** Returns undefined unless the link is active. */
  loadData(
    tokenHash: Buffer,
    reader: PageReader,
  ): Promise<{ title: string } | undefined>;
}

const UNAVAILABLE_TEXT: Record<Locale, { title: string; message: string }> = {
  en: {
    title: 'This link isn’t available',
    message:
      'It may have expired, been turned off or been copied incompletely. Ask the person who sent it for a new one.',
  },
  es: {
    title: 'Este enlace no está disponible',
    message:
      'Puede que haya vencido, que lo hayan desactivado o que esté incompleto. Pide uno nuevo a quien te lo envió.',
  },
};

const sendUnavailablePage = compilePage(`
  <h1><%= it.title %></h1>
  <p class="muted"><%= it.message %></p>`);

/** Serves the URLs of `buildLinkUrl`. Unknown, revoked and expired tokens get the same answer. */
export function registerLinkPage(
  api: FastifyInstance,
  { logger }: ServerContext,
  { path, sendPage, loadData }: LinkPage,
): void {
  api.get<{ Params: { token: string } }>(
    `${path}/:token`,
    createPageRouteOptions(logger),
    async (request, reply) => {
      const reader = getPageReader(request);
      const data = await loadData(hashSecret(request.params.token), reader);
      return data
        ? sendPage(reply, data)
        : sendUnavailablePage(
            reply.status(404),
            UNAVAILABLE_TEXT[reader.locale],
          );
    },
  );
}
