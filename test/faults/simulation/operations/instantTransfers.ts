import { arrivalRuleRoutes } from '@orilla/contract/arrivalRules';
import { STABLECOINS } from '@orilla/contract/currency';
import { instantTransferRoutes } from '@orilla/contract/instantTransfers';
import { usernameRoutes } from '@orilla/contract/usernames';
import { formatUnits } from '../../minorUnits';
import type { Simulation } from '../createSimulation';
import { drawMoney } from '../drawMoney';
import { findOutflowRefusal, type ModelHolder } from '../model';
import { sendMoneyRequest } from '../sendMoneyRequest';
import { creditOrQueue } from './deposits';
import { drawOtherCurrency, fundPayment } from './exchanges';

async function createRecipientId(sender: ModelHolder, recipient: ModelHolder) {
  const body = { username: `ana_${recipient.profileId.slice(-12)}` };
  await recipient.request(usernameRoutes.setUsername, { body });
  return (await sender.request(usernameRoutes.lookUpRecipient, { body })).id;
}

export async function transferToHolder(simulation: Simulation) {
  const { random, holders, deposits } = simulation;
  const money = drawMoney(simulation);
  const { holder, currency, amount } = money;
  const recipient = random.drawItem(holders.filter(other => other !== holder));
  recipient.recipientId ??= await createRecipientId(holder, recipient);
  const { quoteId, refusal, wallets } = await fundPayment(simulation, money);

  const { outcome, response } = await sendMoneyRequest(simulation, {
    holder,
    route: instantTransferRoutes.createInstantTransfer,
    body: {
      recipientId: recipient.recipientId,
      funding: quoteId
        ? { quoteId }
        : { currency, amount: formatUnits(amount, currency) },
    },
    expectedRefusal: refusal ?? findOutflowRefusal(wallets, currency, amount),
  });
  if (response) {
    holder.wallets = wallets;
    wallets[currency].balance -= amount;
    deposits.push({ ...money, holder: recipient, status: 'unconfirmed' });
    creditOrQueue(simulation, deposits.at(-1));
  }
  return outcome;
}

export async function setArrivalRule(simulation: Simulation) {
  const { random, holders } = simulation;
  const { request, wallets } = random.drawItem(holders);
  const currency = random.drawItem(STABLECOINS);
  const body = {
    targetCurrency: drawOtherCurrency(simulation, currency),
    percent: random.drawInteger(1, 100),
  };
  await request(arrivalRuleRoutes.setArrivalRule, {
    params: { currency },
    body,
  });
  wallets[currency].arrivalRule = body;
}
