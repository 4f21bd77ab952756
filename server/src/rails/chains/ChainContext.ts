import type { Network } from '@orilla/contract/currency';
import type { ServerContext } from '../../context';
import { requireRail } from '../requireRail';
import type { ChainNode } from './ChainNode';
import type { ChainRail } from './ChainRail';

/** The server's context, bound to one network. */
export interface ChainContext
  extends ServerContext, Omit<ChainRail, 'loadNode'> {
  node: ChainNode;
}

export async function loadChainContext(
  context: ServerContext,
  network: Network,
): Promise<ChainContext> {
  const { loadNode, ...rail } = requireRail(
    context.rails.chains?.[network],
    network,
  );
  return { ...context, ...rail, node: await loadNode() };
}
