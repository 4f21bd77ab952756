import { deletionRoutes } from '@orilla/contract/deletion';
import { eraseDueHoldersJob } from '../../server/src/deletion/eraseDueHolders';
import type { TestHolder } from './createTestHolder';
import type { TestServer } from './createTestServer';

export function confirmDeletion({ request, pin }: TestHolder) {
  return request(deletionRoutes.requestDeletion, {
    body: { confirmation: { pin } },
  });
}

export async function endGracePeriod(server: TestServer) {
  server.clock.advance({
    days: server.context.settings.DELETION_GRACE_DAYS,
    hours: 1,
  });
  await server.runJob(eraseDueHoldersJob, {});
  const failure = server.logLines.find(line =>
    line.includes('Failed to erase'),
  );
  if (failure) {
    throw new Error(failure);
  }
}

export async function eraseHolder(server: TestServer, holder: TestHolder) {
  await confirmDeletion(holder);
  await endGracePeriod(server);
}
