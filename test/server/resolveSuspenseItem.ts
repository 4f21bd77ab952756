import {
  suspenseRoutes,
  type Resolution,
} from '@orilla/contract/staff/suspense';
import type { TestServer } from './createTestServer';
import { requestAndApprove } from './requestAndApprove';

/** Requests `resolution` as one staff member and approves it as another. */
export async function resolveSuspenseItem(
  server: TestServer,
  id: string,
  resolution: Resolution,
): Promise<void> {
  await requestAndApprove(server, suspenseRoutes.requestResolution, {
    params: { id },
    body: resolution,
  });
}
