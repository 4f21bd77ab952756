import { ApiError } from '@orilla/contract/errors';
import {
  staffAuthRoutes,
  type StaffIdentity,
} from '@orilla/contract/staff/auth';
import type { AuthProvider } from 'react-admin';
import { isForAdmins } from '../resources';
import { queryClient } from './queryClient';
import { sendRequest } from './sendRequest';

function isSignedOut(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'unauthenticated';
}

function getIdentity(): Promise<StaffIdentity> {
  return queryClient.ensureQueryData({
    queryKey: [staffAuthRoutes.getIdentity.path],
    queryFn: () => sendRequest(staffAuthRoutes.getIdentity, {}),
  });
}

export const authProvider: AuthProvider = {
  getIdentity,
  async login(body: { challenge: string; code: string }) {
    await sendRequest(staffAuthRoutes.verifyAuthenticator, { body });
    queryClient.removeQueries();
  },
  async logout() {
    await sendRequest(staffAuthRoutes.signOut, {}).catch(error => {
      if (!isSignedOut(error)) {
        throw error;
      }
    });
  },
  async checkAuth() {
    // A rejection ends the session, so an unreachable server must not cause one.
    // `message: false` opens the sign-in page without an error notification.
    await getIdentity().catch(error =>
      isSignedOut(error) ? Promise.reject({ message: false }) : undefined,
    );
  },
  async checkError(error) {
    if (isSignedOut(error)) {
      throw new Error('Your session has ended. Sign in again.');
    }
  },
  async canAccess({ resource }) {
    if (!isForAdmins(resource)) {
      return true;
    }
    // A rejection leaves the page. The server checks the role too, and the page shows its error.
    return getIdentity().then(
      ({ role }) => role === 'admin',
      () => true,
    );
  },
};
