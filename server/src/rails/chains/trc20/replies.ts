import { z } from 'zod';

// The node leaves out every field that has its default value, and answers errors with HTTP 200.

/** Only `{}` means that something is absent. An error object must never be read as that. */
const absentSchema = z.strictObject({});

export const blockSchema = z
  .object({
    blockID: z.hex().length(64),
    block_header: z.object({
      raw_data: z.object({ number: z.int(), timestamp: z.int() }),
    }),
    transactions: z.array(z.unknown()).default([]),
  })
  .transform(block => ({
    ...block.block_header.raw_data,
    id: block.blockID,
    transactionCount: block.transactions.length,
  }));
export type TronBlock = z.output<typeof blockSchema>;

const transactionInfoSchema = z.object({
  id: z.hex().length(64),
  blockNumber: z.int(),
  result: z.string().optional(),
  // A TRX transfer runs no contract, so its receipt has no result.
  receipt: z.object({ result: z.string().default('SUCCESS') }).prefault({}),
  log: z
    .array(
      z.object({
        address: z.string(),
        topics: z.array(z.string()).default([]),
        data: z.string().default(''),
      }),
    )
    .default([]),
});
export type TransactionInfo = z.output<typeof transactionInfoSchema>;

export const transactionInfoListSchema = z
  .array(transactionInfoSchema)
  .or(absentSchema.transform(() => []));

export const optionalTransactionInfoSchema = transactionInfoSchema.or(
  absentSchema.transform(() => undefined),
);

/** An account is absent until it first receives TRX. */
export const accountBalanceSchema = z
  .object({ address: z.string(), balance: z.int().default(0) })
  .transform(account => BigInt(account.balance))
  .or(absentSchema.transform(() => 0n));

export const simulationSchema = z
  .object({
    energy_used: z.int().default(0),
    constant_result: z.tuple([z.hex()]),
    transaction: z.object({
      ret: z.tuple([z.object({ ret: z.string().optional() })]),
    }),
  })
  .transform(reply => ({
    isReverted: reply.transaction.ret[0].ret === 'FAILED',
    energy: BigInt(reply.energy_used),
    output: reply.constant_result[0],
  }));
export type Simulation = z.output<typeof simulationSchema>;

const sunSchema = z.int().transform(value => BigInt(value));

export const feeParametersSchema = z
  .object({
    chainParameter: z.array(
      z.object({ key: z.string(), value: z.number().default(0) }),
    ),
  })
  .transform(({ chainParameter }): unknown =>
    Object.fromEntries(chainParameter.map(({ key, value }) => [key, value])),
  )
  .pipe(
    z.object({
      getEnergyFee: sunSchema,
      /** The price of one byte. */
      getTransactionFee: sunSchema,
      getCreateNewAccountFeeInSystemContract: sunSchema,
    }),
  );
export type FeeParameters = z.output<typeof feeParametersSchema>;

export const broadcastResultSchema = z
  .object({
    result: z.boolean().default(false),
    code: z.string().default('UNKNOWN'),
    message: z.string().default(''),
  })
  .transform(({ result, code, message }) => ({
    isPooled: result || code === 'DUP_TRANSACTION_ERROR',
    error: `${code}: ${Buffer.from(message, 'hex')}`,
  }));
