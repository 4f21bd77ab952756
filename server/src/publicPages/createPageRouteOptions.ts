import type { Locale } from '@orilla/contract/common';
import type { RouteShorthandOptions } from 'fastify';
import type { Logger } from 'pino';
import { prepareErrorReply } from '../http/errorHandling';
import { compilePage } from './compilePage';
import { getPageLocale } from './getPageLocale';

const ERROR_TEXT: Record<
  Locale,
  { title: string; message: string; action: string }
> = {
  en: {
    title: 'That didn’t work',
    message: 'Orilla can’t answer right now. Wait a minute, then try again.',
    action: 'Try again',
  },
  es: {
    title: 'No funcionó',
    message:
      'Orilla no puede responder ahora. Espera un minuto y vuelve a intentarlo.',
    action: 'Reintentar',
  },
};

const sendErrorPage = compilePage(`
  <h1><%= it.title %></h1>
  <p class="muted"><%= it.message %></p>
  <a class="button" href=""><%= it.action %></a>`);

/** Keeps a page's route out of the OpenAPI document, and shows a browser its errors as a page. */
export function createPageRouteOptions(logger: Logger): RouteShorthandOptions {
  return {
    schema: { hide: true },
    errorHandler(error, request, reply) {
      const body = prepareErrorReply(logger, reply, error);
      if (request.headers.accept?.includes('text/html')) {
        sendErrorPage(reply, ERROR_TEXT[getPageLocale(request)]);
      } else {
        reply.send(body);
      }
    },
  };
}
