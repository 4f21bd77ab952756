import { parseSettings, type Settings } from '../server/src/settings';
import { getUrls, LOOPBACK_HOST, type Ports } from './ports';
import { PARTNER_PATH_PREFIX } from './sandbox/partner/registerPartnerRoute';
import { listMarketFeeds } from './sandbox/rates/marketFeeds';

export type Environment = Record<string, string | undefined>;

const DEFAULT_ENVIRONMENT: Environment = {
  SECRET_KEY: 'orilla-development-secret-key-only',
  LOG_LEVEL: 'warn',
  CODES_PER_RECIPIENT_PER_HOUR: '30',
  // Every caller has the loopback address.
  CODES_PER_CALLER_PER_HOUR: '1000000',
  REQUESTS_PER_CALLER_PER_MINUTE: '100000000',
};

/** `environment` can change any setting except those that keep the stack on loopback. */
export function createDevSettings(
  ports: Ports,
  environment: Environment,
): Settings {
  const urls = getUrls(ports);
  return parseSettings({
    ...DEFAULT_ENVIRONMENT,
    ...environment,
    PROCESS_ROLE: 'all',
    HOST: LOOPBACK_HOST,
    PORT: String(ports.api),
    PUBLIC_URL: urls.api,
    MARKET_PRICE_FEEDS: JSON.stringify(listMarketFeeds(urls.sandbox)),
    PARTNER_URL: urls.sandbox + PARTNER_PATH_PREFIX,
    PARTNER_API_KEY: 'sandbox-partner-api-key',
    PARTNER_WEBHOOK_SECRET: `whsec_${btoa('sandbox-partner-webhook-secret')}`,
  });
}
