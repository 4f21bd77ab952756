import { submitDialog } from '../browser/support/consoleSteps';
import { test } from './support/test';

const RESTRICTIONS = [
  {
    status: 'maintenance',
    action: 'Maintenance',
    confirmation: 'Set maintenance',
  },
  { status: 'frozen', action: 'Freeze', confirmation: 'Freeze' },
];

for (const { status, action, confirmation } of RESTRICTIONS) {
  test(`a wallet with the status ${status}`, async ({
    app,
    page,
    t,
    user,
    capture,
    openConsole,
  }) => {
    const { profileId } = await app.openAsNewHolder({
      kycStatus: 'approved',
      balances: { EUR: '1240.50', ARS: '184300' },
    });
    const agent = await openConsole({ path: `/holders/${profileId}/show` });
    await agent
      .getByRole('row', { name: /^ARS/ })
      .getByRole('button', { name: action })
      .click();
    await submitDialog(agent, confirmation);

    await user.waitForText('wallets:moreInformation');
    await capture(`${status}-home`);
    await page.getByText(t('wallets:moreInformation')).click();
    await capture(`${status}-sheet`);
    await user.press('close');
    await user.pressRow('currencies.ARS');
    await capture(`${status}-wallet`);
  });
}
