import { amountSchema } from '@orilla/contract/amount';
import { z } from 'zod';
import { resolveServerPath } from './paths';
import { chainSettingsShape } from './rails/chains/settings';
import { priceFeedsSchema } from './rails/priceFeeds/settings';
import { secureHttpUrlSchema } from './rails/secureHttpUrlSchema';
import { sepaSettingsSchema } from './rails/sepa/settings';
import { smsSettingsSchema } from './rails/sms/settings';

const countSchema = z.coerce.number().int().positive();
const portSchema = z.coerce.number().int().min(0).max(65_535);

const settingsSchema = z.object({
  DATABASE_URL: z.url(),
  DATABASE_POOL_SIZE: countSchema.min(4).default(20),
  PUBLIC_URL: z.url(),
  /** Every hashing and encryption key is derived from this value. */
  SECRET_KEY: z.string().min(32),
  PROCESS_ROLE: z.enum(['all', 'api', 'worker']).default('all'),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(4000),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  MONITORING_HOST: z.string().min(1).default('127.0.0.1'),
  MONITORING_PORT: portSchema.optional(),
  /** Comma-separated addresses or CIDR ranges whose `X-Forwarded-For` is trusted. */
  TRUSTED_PROXIES: z.string().optional(),
  CONSOLE_DIRECTORY: z.string().default(resolveServerPath('../console/dist')),
  WORKER_CONCURRENCY: countSchema.default(5),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
  /** The operator's legal name, address and registration, in the footer of every PDF. */
  DOCUMENT_ISSUER: z.string().min(1).max(250).default('Orilla'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.email().optional(),
  PARTNER_URL: secureHttpUrlSchema.optional(),
  PARTNER_API_KEY: z.string().min(16).optional(),
  /** A Standard Webhooks secret: `whsec_` and at least 24 bytes in base64. */
  PARTNER_WEBHOOK_SECRET: z
    .string()
    .regex(/^whsec_[A-Za-z\d+/]{32,}={0,2}$/)
    .optional(),
  ...sepaSettingsSchema.partial().shape,
  ...smsSettingsSchema.partial().shape,
  MARKET_PRICE_FEEDS: priceFeedsSchema.optional(),
  ...chainSettingsShape,

  TOKEN_LIFETIME_SECONDS: countSchema.default(1800),
  STAFF_SESSION_HOURS: countSchema.default(12),
  CODES_PER_RECIPIENT_PER_HOUR: countSchema.default(10),
  CODES_PER_CALLER_PER_HOUR: countSchema.default(300),
  REQUESTS_PER_CALLER_PER_MINUTE: countSchema.default(6000),

  MARKET_PRICE_MAX_AGE_SECONDS: countSchema.default(300),
  /** The default spans a long weekend. */
  TREASURY_PRICE_MAX_AGE_HOURS: countSchema.default(96),
  /** What one holder may exchange in a UTC day. */
  DAILY_EXCHANGE_LIMIT_EUR: amountSchema.default('250000'),
  /** The largest open position that exchanges may leave the house with in one currency. */
  HOUSE_EXPOSURE_LIMIT_EUR: amountSchema.default('5000000'),
  /** What may leave an account in 30 days until its holder's identity is approved. */
  UNVERIFIED_LIMIT_EUR: amountSchema.default('1000'),
  STABLECOIN_MINIMUM_PAYOUT: amountSchema.default('10'),
  STABLECOIN_PAYOUTS_PER_DAY: countSchema.default(20),
  /** From the confirmation of a deletion to the erasure. */
  DELETION_GRACE_DAYS: countSchema.default(14),
  /** More deposit addresses than are ever allocated between two backups. */
  RESTORE_SKIPPED_ADDRESSES: countSchema.default(1000),
  /** How long the law requires records of money movements to be kept. */
  RETENTION_YEARS: countSchema.default(5),
});

export type Settings = z.infer<typeof settingsSchema>;

export function parseSettings(
  environment: Record<string, string | undefined>,
): Settings {
  const result = settingsSchema.safeParse(environment);
  if (!result.success) {
    throw new Error(`Invalid settings:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
