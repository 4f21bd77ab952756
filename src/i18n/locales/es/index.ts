import account from './account.json';
import activity from './activity.json';
import amountEntry from './amountEntry.json';
import auth from './auth.json';
import beneficiaries from './beneficiaries.json';
import bills from './bills.json';
import cards from './cards.json';
import common from './common.json';
import deposit from './deposit.json';
import device from './device.json';
import errors from './errors.json';
import exchange from './exchange.json';
import getPaid from './getPaid.json';
import help from './help.json';
import home from './home.json';
import iban from './iban.json';
import identity from './identity.json';
import inbox from './inbox.json';
import live from './live.json';
import moneyRequest from './moneyRequest.json';
import onboarding from './onboarding.json';
import plans from './plans.json';
import privacy from './privacy.json';
import quote from './quote.json';
import rates from './rates.json';
import receipt from './receipt.json';
import recovery from './recovery.json';
import security from './security.json';
import send from './send.json';
import statements from './statements.json';
import support from './support.json';
import tabs from './tabs.json';
import topup from './topup.json';
import wallets from './wallets.json';

export const es = {
  account,
  activity,
  amountEntry,
  auth,
  beneficiaries,
  bills,
  cards,
  common,
  deposit,
  device,
  errors,
  exchange,
  getPaid,
  help,
  home,
  iban,
  identity,
  inbox,
  live,
  moneyRequest,
  onboarding,
  plans,
  privacy,
  quote,
  rates,
  receipt,
  recovery,
  security,
  send,
  statements,
  support,
  tabs,
  topup,
  wallets,
};
