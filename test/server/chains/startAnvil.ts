import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createInterface } from 'node:readline';
import { ERC20_CONTRACTS } from '@orilla/contract/accounts/evm';
import { STABLECOINS, type Stablecoin } from '@orilla/contract/currency';
import {
  createTestClient,
  http,
  parseAbi,
  parseEther,
  parseGwei,
  publicActions,
  toHex,
  walletActions,
  type Address,
} from 'viem';
import { generatePrivateKey, privateKeyToAccount } from 'viem/accounts';
import { toTokenUnits } from '../../../server/src/rails/chains/tokenUnits';
import { compileTestTokens } from './compileTestTokens';
import { generateKeySettings } from './generateKeySettings';

export const TEST_TOKEN_ABI = parseAbi([
  'function mint(address to, uint256[] values)',
  'function emitRandomTransfers(uint256 count)',
  'function transferFrom(address from, address to, uint256 value)',
  'function balanceOf(address owner) view returns (uint256)',
]);

const CHAIN_ID = 31_337;
const SLOTS_PER_EPOCH = 4;
const FINALITY_BLOCK_COUNT = 2 * SLOTS_PER_EPOCH;

async function spawnAnvil(): Promise<{ url: string; stop(): Promise<void> }> {
  const child = spawn(
    process.execPath,
    [
      createRequire(import.meta.url).resolve('@foundry-rs/anvil/bin.mjs'),
      '--host=127.0.0.1',
      '--port=0',
      '--no-mining',
      '--gas-limit=1000000000',
      `--chain-id=${CHAIN_ID}`,
      `--slots-in-an-epoch=${SLOTS_PER_EPOCH}`,
    ],
    { stdio: ['ignore', 'pipe', 'inherit'] },
  );
  const exit = once(child, 'close');
  const url = await new Promise<string>((resolve, reject) => {
    child.once('exit', code =>
      reject(new Error(`anvil exited with code ${code}`)),
    );
    createInterface(child.stdout).on('line', line => {
      const address = /^Listening on (\S+)/.exec(line)?.[1];
      if (address) {
        resolve(`http://${address}`);
      }
    });
  });
  async function stop(): Promise<void> {
    child.kill();
    await exit;
  }
  return { url, stop };
}

/** Starts an Ethereum node on loopback that mines only on request, with both tokens at their usual addresses. */
export async function startAnvil() {
  const bytecodes = compileTestTokens();
  const { url, stop } = await spawnAnvil();
  const payer = privateKeyToAccount(generatePrivateKey());
  const client = createTestClient({
    mode: 'anvil',
    account: payer,
    transport: http(url, { timeout: 60_000 }),
    cacheTime: 0,
  })
    .extend(publicActions)
    .extend(walletActions);

  function setEtherBalance(address: string, ether: string): Promise<void> {
    return client.setBalance({
      address: address as Address,
      value: parseEther(ether),
    });
  }

  await setEtherBalance(payer.address, '1000000');
  for (const currency of STABLECOINS) {
    await client.setCode({
      address: ERC20_CONTRACTS[currency],
      bytecode: bytecodes[currency],
    });
  }
  await client.mine({ blocks: FINALITY_BLOCK_COUNT + 1 });

  return {
    client,
    stop,
    setEtherBalance,
    /** Returns the environment of a server with new keys on this node. */
    createEnvironment: async (): Promise<Record<string, string>> => ({
      ...generateKeySettings('ERC20'),
      ERC20_NODE_URL: url,
      ERC20_CHAIN_ID: String(CHAIN_ID),
      ERC20_START_BLOCK: String(await client.getBlockNumber()),
    }),
    /** Puts one transaction into the pool, with a transfer for each of `amounts`. */
    sendTokens: (
      recipient: string,
      currency: Stablecoin,
      ...amounts: string[]
    ) =>
      client.writeContract({
        chain: null,
        address: ERC20_CONTRACTS[currency],
        abi: TEST_TOKEN_ABI,
        functionName: 'mint',
        args: [
          recipient as Address,
          amounts.map(amount => toTokenUnits(amount, currency)),
        ],
      }),
    getTokenUnits: (owner: string, currency: Stablecoin) =>
      client.readContract({
        address: ERC20_CONTRACTS[currency],
        abi: TEST_TOKEN_ABI,
        functionName: 'balanceOf',
        args: [owner as Address],
      }),
    setPaused: (currency: Stablecoin, isPaused: boolean) =>
      client.setStorageAt({
        address: ERC20_CONTRACTS[currency],
        index: 0,
        value: toHex(isPaused, { size: 32 }),
      }),
    async setBaseFee(gwei: string): Promise<void> {
      await client.setNextBlockBaseFeePerGas({
        baseFeePerGas: parseGwei(gwei),
      });
      await client.mine({ blocks: 1 });
    },
    mineBlock: () => client.mine({ blocks: 1 }),
    /** Mines the pool, then enough blocks to make that block final. */
    finalizeBlocks: () => client.mine({ blocks: FINALITY_BLOCK_COUNT + 1 }),
    /** Replaces the last `depth` blocks with empty ones. */
    reorganizeBlocks: (depth: number) =>
      client.transport.request({ method: 'anvil_reorg', params: [depth, []] }),
  };
}
