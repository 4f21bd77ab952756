import { ticketRoutes } from '@orilla/contract/tickets';
import { depositCalls } from '../../dev/sandbox/deposits/contract';
import { createPendingTransfer } from './support/createPendingTransfer';
import { expect, test } from './support/test';

const MARKUP = '<img src=x onerror=alert(1)> <b>Hello</b>';

async function openThread({ app, page }, message = 'I need help') {
  const holder = await app.openAsNewHolder();
  const ticket = await holder.request(ticketRoutes.createTicket, {
    body: { topic: 'other', message },
  });
  await page.getByLabel('Account', { exact: true }).click();
  await page.getByRole('button', { name: /^Help/ }).click();
  await page.getByRole('button', { name: /^Something else/ }).click();
  return { holder, ticket };
}

test('a ticket from a receipt is answered in the console and appears live', async ({
  app,
  page,
  sandbox,
  openConsole,
}) => {
  const holder = await sandbox.createHolder({
    fullName: 'Rosa Consulta',
    balances: { ARS: '10000' },
  });
  const transfer = await createPendingTransfer(sandbox, holder);
  await app.openAs(holder);
  await page.getByRole('button', { name: /^Mamá/ }).click();
  await page.getByRole('button', { name: 'Get help' }).click();
  await page.getByRole('textbox', { name: 'Message' }).fill('Where is it?');
  await page.getByRole('button', { name: 'Send message' }).click();
  await expect(page.getByText('We’ll reply here')).toBeVisible();

  const agent = await openConsole({ path: '/tickets' });
  await agent
    .getByRole('row', { name: 'Rosa Consulta' })
    .getByText('Where is it?')
    .click();
  await expect(
    agent.getByRole('region', { name: 'Linked transaction' }),
  ).toContainText(transfer.reference);
  await expect(agent.getByRole('region', { name: 'Holder' })).toContainText(
    'Browser preview',
  );
  await agent.getByRole('textbox', { name: 'Reply' }).fill('It arrives today.');
  await agent.getByRole('button', { name: 'Send reply' }).click();

  await expect(page.getByText('It arrives today.')).toBeVisible();
});

test('a closed ticket reopens when the holder writes again', async ({
  app,
  page,
  openConsole,
}) => {
  const { ticket } = await openThread({ app, page });
  const agent = await openConsole({
    path: `/holders/${ticket.profileId}/show`,
  });
  await agent.getByRole('tab', { name: 'Tickets' }).click();
  await agent.getByText('I need help').click();
  await agent.getByRole('button', { name: 'Close ticket' }).click();
  await expect(page.getByText('This ticket is closed.')).toBeVisible();

  await page.getByLabel('Write a message').fill('One more thing');
  await page.getByRole('button', { name: 'Send message' }).click();

  await expect(agent.getByRole('log')).toContainText('One more thing');
  await expect(
    agent.getByRole('button', { name: 'Close ticket' }),
  ).toBeVisible();
});

test('clearing the status filter lists an answered ticket', async ({
  sandbox,
  openConsole,
}) => {
  const holder = await sandbox.createHolder({ fullName: 'Inés Filtro' });
  const { id } = await holder.request(ticketRoutes.createTicket, {
    body: { topic: 'other', message: 'Hello' },
  });
  const agent = await openConsole({ path: `/tickets/${id}/show` });
  await agent.getByRole('textbox', { name: 'Reply' }).fill('Solved');
  await agent.keyboard.press('Control+Enter');
  await expect(agent.getByRole('textbox', { name: 'Reply' })).toBeEmpty();
  await agent.getByRole('link', { name: 'Tickets' }).last().click();

  await agent.getByRole('combobox', { name: 'Status' }).click();
  await agent.getByRole('option').first().click();

  await expect(agent.getByRole('row', { name: 'Inés Filtro' })).toContainText(
    'Answered',
  );
});

test('markup in a message stays text in the app and the console', async ({
  app,
  page,
  openConsole,
}) => {
  const { ticket } = await openThread({ app, page }, MARKUP);
  const agent = await openConsole({ path: `/tickets/${ticket.id}/show` });

  await expect(page.getByText(MARKUP).last()).toBeVisible();
  await expect(agent.getByRole('log')).toContainText(MARKUP);
});

test('the console asks before a link discards a reply', async ({
  sandbox,
  openConsole,
}) => {
  const holder = await sandbox.createHolder();
  const { id } = await holder.request(ticketRoutes.createTicket, {
    body: { topic: 'other', message: 'Hello' },
  });
  const agent = await openConsole({ path: `/tickets/${id}/show` });
  const replyField = agent.getByRole('textbox', { name: 'Reply' });
  await replyField.fill('Half written');
  await agent.getByRole('region', { name: 'Holder' }).getByRole('link').click();
  await agent.getByRole('button', { name: 'Keep writing' }).click();

  await expect(replyField).toHaveValue('Half written');
});

test('a retry after a lost response stores the message once', async ({
  app,
  page,
}) => {
  const { holder, ticket } = await openThread({ app, page });
  await page.route(
    '**/tickets/*/messages',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  const composer = page.getByLabel('Write a message');
  await composer.fill('Any news?');
  await page.getByRole('button', { name: 'Send message' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await page.getByRole('button', { name: 'Send message' }).click();
  await expect(composer).toBeEmpty();

  const { messages } = await holder.request(ticketRoutes.getTicket, {
    params: { id: ticket.id },
  });
  expect(messages).toMatchObject([
    { body: 'I need help' },
    { body: 'Any news?' },
  ]);
});

test('a deposit is counted on the bell until the inbox is opened', async ({
  app,
  page,
  sandbox,
}) => {
  const { email } = await app.openAsNewHolder();
  const emptyBell = page.getByRole('button', { name: 'Notices', exact: true });
  await expect(emptyBell).toBeVisible();
  await sandbox.request(depositCalls.sendDeposit, {
    body: { email, currency: 'EUR', amount: '25' },
  });

  await page.getByRole('button', { name: 'Notices, 1 unread' }).click();
  await expect(page.getByText('You received €25.00')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(emptyBell).toBeVisible();
});
