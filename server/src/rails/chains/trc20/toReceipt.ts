import { buildTronAddress } from '@orilla/contract/accounts/tron';
import type { ChainReceipt, TransferLog } from '../ChainNode';
import type { TransactionInfo } from './replies';

/** The Keccak-256 hash of `Transfer(address,address,uint256)`. */
export const TRANSFER_TOPIC =
  'ddf252ad1be2c89b69c2b068fc378daa952ba7f163c4a11628f55a4df523b3ef';

/** Logs give addresses without TRON's `41` prefix. */
function removePrefix(hexAddress: string): string {
  return hexAddress.slice(-40);
}

function decodeAddress(topic: string): string {
  return buildTronAddress(Buffer.from(removePrefix(topic), 'hex'));
}

/** Keeps the transfers of the token at `usdtHexAddress`; one transaction can hold several. */
export function toReceipt(
  info: TransactionInfo,
  usdtHexAddress: string,
): ChainReceipt {
  const { id: hash, blockNumber } = info;
  if (info.result === 'FAILED' || info.receipt.result !== 'SUCCESS') {
    return { hash, blockNumber, isSuccessful: false, logs: [] };
  }
  const logs = info.log.flatMap<TransferLog>(({ address, topics, data }) => {
    const [topic, sender, recipient] = topics;
    const isUsdt = address === removePrefix(usdtHexAddress);
    if (!isUsdt || topic !== TRANSFER_TOPIC || !sender || !recipient) {
      return [];
    }
    return {
      hash,
      blockNumber,
      sender: decodeAddress(sender),
      recipient: decodeAddress(recipient),
      asset: 'USDT',
      units: BigInt(`0x${data}`),
    };
  });
  return { hash, blockNumber, isSuccessful: true, logs };
}
