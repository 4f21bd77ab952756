import { utils } from 'tronweb';
import type { SignedTransaction, TransferOrder } from '../ChainNode';

/** What a transaction does. TRON calls it a contract even when it runs no code. */
export interface TronContract {
  type: 'TransferContract' | 'TriggerSmartContract';
  value: object;
}

/** Times are in milliseconds since the epoch. */
export interface TransactionTerms {
  /** The transaction is valid only on a chain that has this block. */
  referenceBlockId: string;
  timestamp: number;
  expiration: number;
  /** In sun. */
  feeLimit?: number;
}

const TRANSFER_SELECTOR = 'a9059cbb';
const BALANCE_OF_SELECTOR = '70a08231';

const { toHex } = utils.address;

function buildTokenCall(
  token: string,
  caller: string,
  selector: string,
  hexArguments: string[],
): TronContract {
  const words = hexArguments.map(argument => argument.padStart(64, '0'));
  return {
    type: 'TriggerSmartContract',
    value: {
      data: selector + words.join(''),
      owner_address: toHex(caller),
      contract_address: toHex(token),
    },
  };
}

export function buildBalanceCall(token: string, owner: string): TronContract {
  return buildTokenCall(token, owner, BALANCE_OF_SELECTOR, [toHex(owner)]);
}

export function buildTokenTransfer(
  token: string,
  { sender, recipient, units }: TransferOrder,
): TronContract {
  return buildTokenCall(token, sender, TRANSFER_SELECTOR, [
    toHex(recipient),
    units.toString(16),
  ]);
}

export function buildTrxTransfer({
  sender,
  recipient,
  units,
}: TransferOrder): TronContract {
  return {
    type: 'TransferContract',
    value: {
      amount: Number(units),
      owner_address: toHex(sender),
      to_address: toHex(recipient),
    },
  };
}

/** Builds the transaction locally, so that the node cannot alter what is signed. */
export function signContract(
  { type, value }: TronContract,
  { referenceBlockId, timestamp, expiration, feeLimit }: TransactionTerms,
  privateKey: string,
): SignedTransaction {
  const rawData = {
    contract: [
      {
        type,
        parameter: { value, type_url: `type.googleapis.com/protocol.${type}` },
      },
    ],
    // A block id is the block's number in 8 bytes, then the end of its hash.
    ref_block_bytes: referenceBlockId.slice(12, 16),
    ref_block_hash: referenceBlockId.slice(16, 32),
    expiration,
    timestamp,
    fee_limit: feeLimit,
  };
  const message = utils.transaction.txJsonToPb({ raw_data: rawData });
  const hash = utils.transaction.txPbToTxID(message).replace(/^0x/, '');
  const signed = utils.crypto.signTransaction(privateKey, {
    txID: hash,
    raw_data: rawData,
    raw_data_hex: utils.transaction.txPbToRawDataHex(message).toLowerCase(),
  });
  return {
    hash,
    serialized: JSON.stringify(signed),
    expiresAt: new Date(expiration),
  };
}
