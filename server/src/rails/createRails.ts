import type { RailDependencies } from '../createContext';
import { createChainRails } from './chains/createChainRails';
import { createSmtpMailRail } from './mail/createSmtpMailRail';
import { createPartnerRails } from './partner/createPartnerRails';
import { createJsonPriceFeed } from './priceFeeds/createJsonPriceFeed';
import type { Rails } from './Rails';
import { createSepaRails } from './sepa/createSepaRails';
import { createKannelSmsRail } from './sms/createKannelSmsRail';

/** Builds the real adapter of each rail that has settings. Mail is required: sign-in needs it. */
export function createRails(dependencies: RailDependencies): Rails {
  const { settings, logger } = dependencies;
  if (!settings.SMTP_URL || !settings.MAIL_FROM) {
    throw new Error('Invalid settings: SMTP_URL and MAIL_FROM are required');
  }
  const partnerRails = createPartnerRails(settings, logger);
  const sepaRails = createSepaRails(dependencies);
  const chainRails = createChainRails(dependencies);
  return {
    mail: createSmtpMailRail({
      url: settings.SMTP_URL,
      from: settings.MAIL_FROM,
    }),
    sms: createKannelSmsRail(settings),
    priceFeeds: settings.MARKET_PRICE_FEEDS?.map(createJsonPriceFeed),
    ...partnerRails,
    ...sepaRails,
    ...chainRails,
    balances: {
      ...partnerRails.balances,
      ...sepaRails.balances,
      ...chainRails.balances,
    },
    payouts: {
      ...partnerRails.payouts,
      ...sepaRails.payouts,
      ...chainRails.payouts,
    },
  };
}
