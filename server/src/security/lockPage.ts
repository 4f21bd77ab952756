import formBody from '@fastify/formbody';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { compilePage } from '../publicPages/compilePage';
import { createPageRouteOptions } from '../publicPages/createPageRouteOptions';
import { getPageLocale } from '../publicPages/getPageLocale';
import { lockAccount } from './lockAccount';
import { findProfileIdByLockCode, LOCK_PAGE_PATH } from './lockCodes';
import { LOCK_PAGE_TEXT } from './lockPageText';

const formSchema = z.object({ code: z.string() }).catch({ code: '' });

const sendFormPage = compilePage(`
  <h1><%= it.title %></h1>
  <p class="muted"><%= it.introduction %></p>
  <ul class="card">
    <% for (const effect of it.effects) { %><li><%= effect %></li><% } %>
  </ul>
  <form method="post">
    <div class="field">
      <label for="code"><%= it.label %></label>
      <input id="code" name="code" value="<%= it.code %>" placeholder="XXXX-XXXX-XXXX-XXXX-XXXX"
        required autocomplete="off" autocapitalize="characters" spellcheck="false"
        <% if (it.isRefused) { %>aria-invalid="true" aria-describedby="error"<% } %>>
      <% if (it.isRefused) { %><p id="error" role="alert"><%= it.error %></p><% } %>
    </div>
    <p class="notice warning"><%= it.warning %></p>
    <button><%= it.action %></button>
  </form>
  <p class="muted caption"><%= it.alternative %></p>`);

const sendResultPage = compilePage(`
  <h1><%= it.title %></h1>
  <p class="notice success"><%= it.message %></p>
  <h2><%= it.heading %></h2>
  <ol class="card">
    <% for (const step of it.steps) { %><li><%= step %></li><% } %>
  </ol>`);

export async function registerLockPage(
  api: FastifyInstance,
  context: ServerContext,
): Promise<void> {
  const routeOptions = createPageRouteOptions(context.logger);
  await api.register(formBody);

  api.get(LOCK_PAGE_PATH, routeOptions, async (request, reply) => {
    const { form } = LOCK_PAGE_TEXT[getPageLocale(request)];
    return sendFormPage(reply, { ...form, code: '' });
  });

  api.post(LOCK_PAGE_PATH, routeOptions, async (request, reply) => {
    const { form, result } = LOCK_PAGE_TEXT[getPageLocale(request)];
    const { code } = formSchema.parse(request.body);
    const profileId = await findProfileIdByLockCode(context.database, code);
    if (!profileId) {
      return sendFormPage(reply.status(422), {
        ...form,
        code,
        isRefused: true,
      });
    }
    await lockAccount(context, profileId);
    return sendResultPage(reply, result);
  });
}
