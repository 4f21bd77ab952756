import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../../../test/server/createTestDatabase';
import { createLogger } from '../logger';
import { connectDatabase } from './connectDatabase';

test('PostgreSQL is told to end a transaction that its process has abandoned', async () => {
  const { url, drop } = await createTestDatabase();
  const { pool } = connectDatabase(
    { connectionString: url },
    createLogger('silent'),
  );
  onTestFinished(() => pool.end().then(drop));

  const { rows } = await pool.query('show idle_in_transaction_session_timeout');

  expect(rows).toEqual([{ idle_in_transaction_session_timeout: '1min' }]);
});
