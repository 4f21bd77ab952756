import type { Card } from '@orilla/contract/cards';
import type { Page } from '@playwright/test';
import { deriveCardSecrets } from '../../dev/sandbox/cards/cardSecrets';
import { cardCalls } from '../../dev/sandbox/cards/contract';
import { createActiveCard } from '../../dev/sandbox/cards/createActiveCard';
import { getButton } from './support/moneySteps';
import { expect, test } from './support/test';

function openCardsTab(page: Page): Promise<void> {
  return page.getByRole('tab', { name: 'Cards' }).click();
}

test('an unmet condition replaces ordering with its fix', async ({
  app,
  page,
}) => {
  await app.openAsNewHolder({ kycStatus: 'approved' });
  await openCardsTab(page);
  await getButton(page, /^VISA Europe/).click();
  await expect(getButton(page, 'Order this card')).toBeHidden();

  await getButton(page, 'Activate your IBAN').click();

  await expect(
    page.getByRole('heading', { name: /IBAN/ }).first(),
  ).toBeVisible();
});

test('a card is ordered, shipped and activated', async ({
  app,
  page,
  sandbox,
}) => {
  const { email } = await app.openAsNewHolder({ kycStatus: 'approved' });
  await openCardsTab(page);
  await getButton(page, /^VISA Argentina/).click();
  await getButton(page, 'Order this card').click();
  await page
    .getByRole('textbox', { name: 'Street, number and flat' })
    .fill('Calle del Ejemplo 12');
  await page.getByRole('textbox', { name: 'City' }).fill('Madrid');
  await page.getByRole('textbox', { name: 'Postal code' }).fill('28004');
  await getButton(page, 'Order card').click();
  await app.enterPin();
  await expect(
    page.getByText('Calle del Ejemplo 12, 28004 Madrid, Spain'),
  ).toBeVisible();

  const { items } = await sandbox.request(cardCalls.listCards, {
    query: { email },
  });
  await sandbox.request(cardCalls.shipCard, { params: { id: items[0]!.id } });
  await getButton(page, 'Activate card').click();
  await app.enterPin();

  await expect(page.getByText('No payments yet')).toBeVisible();
});

test.describe('an active card', () => {
  let card: Card;

  test.beforeEach(async ({ app, page, sandbox }) => {
    const holder = await sandbox.createHolder({
      kycStatus: 'approved',
      balances: { EUR: '500' },
    });
    card = await createActiveCard(sandbox, holder, 'PE_MC', 'EUR');
    await app.openAs(holder);
    await openCardsTab(page);
  });

  test('acceptance check 10: a frozen card declines a payment and shows as frozen', async ({
    page,
    sandbox,
  }) => {
    await getButton(page, 'Freeze').click();
    await expect(page.getByText('Frozen', { exact: true })).toBeVisible();

    const { outcome } = await sandbox.request(cardCalls.sendEvent, {
      params: { id: card.id },
      body: { amount: '23.40' },
    });

    expect(outcome).toBe('card_frozen');
    await expect(
      page.getByRole('button', { name: /^Mercado Ejemplo/ }),
    ).toContainText('Declined: card frozen');
  });

  test('shows its number after the PIN, and stores it nowhere', async ({
    app,
    page,
  }) => {
    const { number } = deriveCardSecrets(card);

    await getButton(page, 'Details').click();
    await app.enterPin();

    await expect(
      page.getByText(number.match(/\d{4}/g)!.join(' ')),
    ).toBeVisible();
    const storage = await page.context().storageState({ indexedDB: true });
    expect(JSON.stringify(storage)).not.toContain(number);
  });

  test('leads from a decline to the limit that caused it', async ({
    app,
    page,
    sandbox,
  }) => {
    const purchase = {
      params: { id: card.id },
      body: { merchantId: 'cevicheria', amount: '86' },
    } as const;
    await getButton(page, 'Limits').click();
    await getButton(page, /^Monthly limit/).click();
    await page.getByRole('textbox', { name: 'New limit in PEN' }).fill('80,50');
    await getButton(page, 'Save limit').click();
    await expect(
      page.getByRole('button', { name: /^Monthly limit/ }),
    ).toContainText('80.50');
    await getButton(page, 'Back').click();
    await sandbox.request(cardCalls.sendEvent, purchase);

    await getButton(page, /^Cevichería Muestra/).click();
    await getButton(page, 'Open Limits').click();
    await getButton(page, /^Monthly limit/).click();
    await getButton(page, 'Remove limit').click();
    await expect(
      page.getByRole('heading', { name: 'Enter your PIN' }),
    ).toBeVisible();
    await app.enterPin();

    await expect(page.getByText('No limit')).toBeVisible();
    expect(await sandbox.request(cardCalls.sendEvent, purchase)).toMatchObject({
      outcome: 'approved',
    });
  });

  test('has a receipt in both currencies, from which a dispute opens a ticket', async ({
    page,
    sandbox,
  }) => {
    await sandbox.request(cardCalls.sendEvent, {
      params: { id: card.id },
      body: { merchantId: 'ramen', amount: '4800' },
    });
    await getButton(page, /^Sample Ramen Tokyo/).click();
    await expect(page.getByText(/^JPY\s4,800$/).last()).toBeVisible();
    await expect(page.getByText(/^1 EUR = [\d.]+ PEN$/)).toBeVisible();

    await getButton(page, 'Dispute this payment').click();
    await page.getByRole('radio', { name: 'I was charged twice' }).click();
    await getButton(page, 'Send dispute').click();

    await expect(
      page.getByText(
        'I dispute my card payment at Sample Ramen Tokyo. I was charged twice.',
      ),
    ).toBeVisible();
  });

  test('is reported lost and replaced', async ({ app, page }) => {
    await getButton(page, /^Report lost and replace/).click();
    await getButton(page, 'Freeze and continue').click();
    await getButton(page, 'Order replacement').click();
    await app.enterPin();

    await expect(page.getByText('Order received')).toBeVisible();
  });

  test("pays at the sandbox page's terminal, which then clears the purchase", async ({
    page,
    urls,
  }) => {
    await page.setViewportSize({ width: 1440, height: 900 });
    await page.goto(urls.sandbox);
    await page.getByText('Pay with the card').click();
    const purchases = page.getByRole('list', { name: 'Latest purchases' });

    await getButton(page, 'Tap card').click();
    await expect(purchases).toContainText('approved');
    await purchases.getByRole('button', { name: 'Apply' }).click();

    await expect(purchases).toContainText('clearing');
  });

  test('is cancelled', async ({ page }) => {
    await getButton(page, 'Cancel card').click();
    await getButton(page, 'Cancel it for good').click();

    await expect(page.getByText('Pay like a local, anywhere')).toBeVisible();
  });

  test('is frozen from the console, and its holder cannot unfreeze it', async ({
    page,
    openConsole,
  }) => {
    const agent = await openConsole({
      path: `/holders/${card.profileId}/show`,
    });
    await agent.getByRole('tab', { name: 'Cards' }).click();
    await getButton(agent, 'Freeze card').click();
    await agent
      .getByRole('dialog')
      .getByRole('button', { name: 'Freeze card' })
      .click();

    await expect(page.getByText('Orilla froze this card')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Unfreeze' })).toBeDisabled();
  });
});
