import activity from './activity.json';
import amountEntry from './amountEntry.json';
import common from './common.json';
import deposit from './deposit.json';
import device from './device.json';
import errors from './errors.json';
import exchange from './exchange.json';
import home from './home.json';
import moneyRequest from './moneyRequest.json';
import quote from './quote.json';
import receipt from './receipt.json';
import send from './send.json';
import wallets from './wallets.json';

export const en = {
  activity,
  amountEntry,
  common,
  deposit,
  device,
  errors,
  exchange,
  home,
  moneyRequest,
  quote,
  receipt,
  send,
  wallets,
};
