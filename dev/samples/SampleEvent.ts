import type { ServerContext } from '../../server/src/context';
import type { Holder, SandboxClient } from '../createSandboxClient';
import type { SampleName } from './sampleAccounts';

export interface SampleContext {
  /** The holder whose history the event belongs to. */
  holder: Holder;
  sandbox: SandboxClient;
  server: ServerContext;
}

export type SampleAction = (context: SampleContext) => Promise<unknown>;

/** `action` runs with the server's clock set back to some hour of that day. */
export type SampleEvent = [daysAgo: number, action: SampleAction];

export type SampleHistory = Partial<Record<SampleName, SampleEvent[]>>;
