import { restrictionRoutes } from '@orilla/contract/staff/restrictions';
import type { TestServer } from '../../server/createTestServer';
import type { TestStaff } from '../../server/createTestStaff';
import { defineStaffRequest } from '../defineRequest';

const message = { en: 'Back soon', es: 'Volvemos pronto' };

async function buildMaintenanceInput(server: TestServer) {
  const { profileId } = await server.createHolder();
  return { body: { profileId, currency: 'EUR' as const, message } };
}

async function selectNewMaintenance(
  server: TestServer,
  { request }: TestStaff,
) {
  return {
    params: await request(
      restrictionRoutes.startMaintenance,
      await buildMaintenanceInput(server),
    ),
  };
}

async function buildFreezeInput(server: TestServer) {
  const { profileId } = await server.createHolder();
  return {
    params: { id: profileId },
    body: { currencies: ['EUR' as const], message },
  };
}

export const RESTRICTION_REQUESTS = [
  defineStaffRequest(restrictionRoutes.listRestrictions),
  defineStaffRequest(restrictionRoutes.startMaintenance, buildMaintenanceInput),
  defineStaffRequest(
    restrictionRoutes.updateMaintenance,
    async (server, caller) => ({
      ...(await selectNewMaintenance(server, caller)),
      body: { message },
    }),
  ),
  defineStaffRequest(restrictionRoutes.endMaintenance, selectNewMaintenance),
  defineStaffRequest(restrictionRoutes.freezeWallets, buildFreezeInput),
  defineStaffRequest(
    restrictionRoutes.unfreezeWallets,
    async (server, { request }) => {
      const { params, body } = await buildFreezeInput(server);
      await request(restrictionRoutes.freezeWallets, { params, body });
      return { params, body: { currencies: body.currencies } };
    },
  ),
];
