import { authRoutes } from '@orilla/contract/auth';
import { secondsInYear } from 'date-fns/constants';
import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';
import type { ServerContext } from '../../server/src/context';
import { refreshDailyVolumes } from '../../server/src/overview/refreshDailyVolumes';
import { setPrices } from '../../server/src/rates/setPrices';
import type { Environment } from '../createDevSettings';
import { createSandboxClient, type Holder } from '../createSandboxClient';
import { simulatePrices } from '../sandbox/rates/simulatePrices';
import { ensureStaffMember } from '../sandbox/staff/signInStaff';
import { startStack, type Stack } from '../startStack';
import {
  createAdjustableClock,
  type AdjustableClock,
} from './createAdjustableClock';
import { HISTORY_DAYS, SAMPLE_HISTORIES } from './histories';
import { insertPriceHistory } from './insertPriceHistory';
import { SAMPLE_ACCOUNTS, type SampleName } from './sampleAccounts';
import type { SampleAction } from './SampleEvent';
import { SAMPLE_STAFF } from './sampleStaff';
import { submitSampleChecks } from './submitSampleChecks';

/** Returns a time between 09:00 and 21:00 that varies with the day. */
function getEventTime(today: Date, daysAgo: number): Date {
  return set(subDays(today, daysAgo), {
    hours: 9 + ((daysAgo * 5) % 12),
    minutes: (daysAgo * 37) % 60,
  });
}

function listActions(name: SampleName, daysAgo: number): SampleAction[] {
  return SAMPLE_HISTORIES.flatMap(history => history[name] ?? [])
    .filter(([eventDaysAgo]) => eventDaysAgo === daysAgo)
    .map(([, action]) => action);
}

async function hasProfiles({ database }: ServerContext): Promise<boolean> {
  const query = database.selectFrom('profiles').select('id').limit(1);
  return (await query.executeTakeFirst()) !== undefined;
}

async function replayHistories(
  { urls, context: server }: Stack,
  clock: AdjustableClock,
): Promise<void> {
  const today = new Date();
  const sandbox = createSandboxClient(urls);
  const holders = new Map<SampleName, Holder>();

  clock.set(subDays(today, HISTORY_DAYS));
  for (const [name, account] of Object.entries(SAMPLE_ACCOUNTS)) {
    holders.set(name as SampleName, await sandbox.createHolder(account));
  }

  for (let daysAgo = HISTORY_DAYS - 1; daysAgo > 0; daysAgo--) {
    clock.set(getEventTime(today, daysAgo));
    await setPrices(server, simulatePrices(clock.now()));
    for (const [name, holder] of holders) {
      for (const action of listActions(name, daysAgo)) {
        await action({ holder, sandbox, server });
      }
    }
  }

  await submitSampleChecks(sandbox);

  for (const holder of holders.values()) {
    await holder.request(authRoutes.signOut);
  }
}

/** Fills a database that has no holders, through the API of a temporary, backdated stack. */
export async function loadSamples(databaseUrl: string): Promise<void> {
  const environment: Environment = {
    DATABASE_URL: databaseUrl,
    TOKEN_LIFETIME_SECONDS: String(secondsInYear),
  };
  const clock = createAdjustableClock();
  const stack = await startStack({ environment, clock });
  try {
    for (const member of SAMPLE_STAFF) {
      await ensureStaffMember(stack.context, member);
    }
    if (!(await hasProfiles(stack.context))) {
      await replayHistories(stack, clock);
      await insertPriceHistory(stack.context.database);
      await refreshDailyVolumes(stack.context);
    }
  } finally {
    await stack.stop();
  }
}
