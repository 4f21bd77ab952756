import { readFileSync } from 'node:fs';
import type { Stablecoin } from '@orilla/contract/currency';
import solc from 'solc';
import type { Hex } from 'viem';

/** Returns the runtime bytecode of each token. */
export function compileTestTokens(): Record<Stablecoin, Hex> {
  const content = readFileSync(
    new URL('TestTokens.sol', import.meta.url),
    'utf8',
  );
  const input = {
    language: 'Solidity',
    sources: { tokens: { content } },
    settings: {
      outputSelection: { '*': { '*': ['evm.deployedBytecode.object'] } },
    },
  };
  const { USDT, USDC } = JSON.parse(solc.compile(JSON.stringify(input)))
    .contracts.tokens;
  return {
    USDT: `0x${USDT.evm.deployedBytecode.object}`,
    USDC: `0x${USDC.evm.deployedBytecode.object}`,
  };
}
