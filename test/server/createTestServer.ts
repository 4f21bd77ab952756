import type { Duration } from 'date-fns';
import { milliseconds } from 'date-fns/milliseconds';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../server/src/context';
import {
  closeContext,
  createContext,
  type RailDependencies,
} from '../../server/src/createContext';
import type { Feature } from '../../server/src/Feature';
import { FEATURES } from '../../server/src/features';
import { buildApi } from '../../server/src/http/buildApi';
import { createLogger } from '../../server/src/logger';
import type { Rails } from '../../server/src/rails/Rails';
import { parseSettings, type Settings } from '../../server/src/settings';
import { createJobRunner, type JobRunner } from './createJobRunner';
import { createOutbox, type Outbox } from './createOutbox';
import { createRequester, type Requester } from './createRequester';
import { createTestClock, type TestClock } from './createTestClock';
import { createTestDatabase } from './createTestDatabase';
import {
  createTestHolder,
  type TestHolder,
  type TestHolderOptions,
} from './createTestHolder';
import {
  createTestStaff,
  type TestStaff,
  type TestStaffOptions,
} from './createTestStaff';

export interface TestServerOptions {
  rails?: Partial<Rails>;
  /** For adapters that need the database. Its rails replace those of `rails`. */
  createRails?(dependencies: RailDependencies): Partial<Rails>;
  settings?: Partial<Settings>;
  features?: Feature[];
}

interface TestInstance {
  context: ServerContext;
  api: FastifyInstance;
  request: Requester;
}

export interface TestServer extends TestInstance, JobRunner {
  clock: TestClock;
  outbox: Outbox;
  logLines: string[];
  createHolder(options?: TestHolderOptions): Promise<TestHolder>;
  createStaff(options?: TestStaffOptions): Promise<TestStaff>;
  /** Starts another API with its own pool on the same database, as a second process would. */
  addInstance(): Promise<TestInstance>;
  /** Advances the clock, and brings queued jobs closer to their due time by as much. */
  advanceTime(duration: Duration): Promise<void>;
  close(): Promise<void>;
}

const TEST_ENVIRONMENT = {
  PUBLIC_URL: 'https://orilla.example',
  SECRET_KEY: 'test-secret-key-test-secret-key-test',
  DATABASE_POOL_SIZE: '10',
  // Tests advance the clock by months and keep their tokens.
  TOKEN_LIFETIME_SECONDS: String(milliseconds({ years: 20 }) / 1000),
  STAFF_SESSION_HOURS: String(20 * 365 * 24),
};

export async function createTestServer({
  rails,
  createRails,
  settings,
  features = FEATURES,
}: TestServerOptions = {}): Promise<TestServer> {
  const testDatabase = await createTestDatabase();
  const clock = createTestClock();
  const outbox = createOutbox();
  const logLines: string[] = [];
  const instances: TestInstance[] = [];

  function writeLogLine(line: string): void {
    logLines.push(line);
    // A 5xx response hides its cause, which the author of a failing test needs.
    if (line.includes('"msg":"Request failed"')) {
      console.error(JSON.parse(line).err.stack);
    }
  }

  async function addInstance(): Promise<TestInstance> {
    const context = createContext({
      settings: {
        ...parseSettings({
          ...TEST_ENVIRONMENT,
          DATABASE_URL: testDatabase.url,
        }),
        ...settings,
      },
      createRails: dependencies => ({
        mail: outbox,
        sms: outbox,
        ...rails,
        ...createRails?.(dependencies),
      }),
      clock,
      logger: createLogger('debug', { write: writeLogLine }),
    });
    const api = await buildApi(context, features);
    const instance = { context, api, request: createRequester(api) };
    instances.push(instance);
    return instance;
  }

  const primary = await addInstance();
  return {
    ...primary,
    ...createJobRunner(
      primary.context,
      features.flatMap(feature => feature.jobHandlers ?? []),
    ),
    clock,
    outbox,
    logLines,
    addInstance,
    createHolder: options =>
      createTestHolder(primary.context, primary.api, options),
    createStaff: options =>
      createTestStaff(primary.context, primary.api, options),
    async advanceTime(duration) {
      clock.advance(duration);
      await primary.context.pool.query(
        `select graphile_worker.reschedule_jobs(array[id], run_at => run_at - $1 * interval '1 ms')
         from graphile_worker.jobs`,
        [milliseconds(duration)],
      );
    },
    async close() {
      for (const { api, context } of instances) {
        await api.close();
        await closeContext(context);
      }
      await testDatabase.drop();
    },
  };
}
