import { approvalRoutes } from '@orilla/contract/staff/approvals';
import {
  suspenseRoutes,
  type Resolution,
} from '@orilla/contract/staff/suspense';
import type { TestServer } from './createTestServer';

/** Requests `resolution` as one staff member and approves it as another. */
export async function resolveSuspenseItem(
  server: TestServer,
  id: string,
  resolution: Resolution,
): Promise<void> {
  const requester = await server.createStaff();
  const approver = await server.createStaff();
  const { approvalId } = await requester.request(
    suspenseRoutes.requestResolution,
    {
      params: { id },
      body: resolution,
    },
  );
  await approver.request(approvalRoutes.decideApproval, {
    params: { id: approvalId },
    body: { decision: 'approved' },
  });
}
