import { ERC20_CONTRACTS } from '@orilla/contract/accounts/evm';
import { TRC20_USDT_CONTRACT } from '@orilla/contract/accounts/tron';
import { amountSchema } from '@orilla/contract/amount';
import { z } from 'zod';
import { secureHttpUrlSchema } from '../secureHttpUrlSchema';

const xpubSchema = z.string().regex(/^xpub\w{107}$/);
const xprvSchema = z.string().regex(/^xprv\w{107}$/);
const blockNumberSchema = z
  .string()
  .regex(/^\d{1,9}$/)
  .transform(Number);
const evmContractSchema = z.string().regex(/^0x[\da-fA-F]{40}$/);

export const chainSettingsShape = {
  CHAIN_POLL_SECONDS: z.coerce.number().int().positive().default(6),
  /** A sweep waits until its fee is at most this share of what it moves. */
  SWEEP_MAX_FEE_PERCENT: amountSchema.default('1'),

  ERC20_NODE_URL: secureHttpUrlSchema.optional(),
  ERC20_XPUB: xpubSchema.optional(),
  ERC20_XPRV: xprvSchema.optional(),
  ERC20_START_BLOCK: blockNumberSchema.optional(),
  ERC20_CHAIN_ID: z.coerce.number().int().positive().default(1),
  ERC20_USDT_CONTRACT: evmContractSchema.default(ERC20_CONTRACTS.USDT),
  ERC20_USDC_CONTRACT: evmContractSchema.default(ERC20_CONTRACTS.USDC),
  ERC20_MAX_GAS_PRICE_GWEI: amountSchema.default('50'),
  ERC20_COIN_PRICE_USD: amountSchema.default('4000'),

  TRC20_NODE_URL: secureHttpUrlSchema.optional(),
  TRC20_XPUB: xpubSchema.optional(),
  TRC20_XPRV: xprvSchema.optional(),
  TRC20_START_BLOCK: blockNumberSchema.optional(),
  TRC20_USDT_CONTRACT: z
    .string()
    .regex(/^T\w{33}$/)
    .default(TRC20_USDT_CONTRACT),
  TRC20_MAX_FEE_TRX: z.coerce.number().int().positive().default(50),
  TRC20_COIN_PRICE_USD: amountSchema.default('0.35'),
};
