import type { Route, RouteInput } from '@orilla/contract/route';
import { approvalRoutes } from '@orilla/contract/staff/approvals';
import type { TestServer } from './createTestServer';

export async function approveAsColleague(
  server: TestServer,
  approvalId: string,
): Promise<void> {
  const approver = await server.createStaff();
  await approver.request(approvalRoutes.decideApproval, {
    params: { id: approvalId },
    body: { decision: 'approved' },
  });
}

/** Calls a route that answers `{approvalId}` as one staff member, and approves it as another. */
export async function requestAndApprove<R extends Route>(
  server: TestServer,
  route: R,
  input?: RouteInput<R>,
): Promise<void> {
  const requester = await server.createStaff();
  const { approvalId } = (await requester.request<Route>(route, input)) as {
    approvalId: string;
  };
  await approveAsColleague(server, approvalId);
}
