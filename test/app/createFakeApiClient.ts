import { authRoutes } from '@orilla/contract/auth';
import { beneficiaryRoutes } from '@orilla/contract/beneficiaries';
import { ApiError } from '@orilla/contract/errors';
import { exchangeRoutes } from '@orilla/contract/exchange';
import { healthRoutes } from '@orilla/contract/health';
import { ibanRoutes } from '@orilla/contract/iban';
import { noticeRoutes } from '@orilla/contract/notices/inbox';
import { planRoutes } from '@orilla/contract/plans';
import { profileRoutes } from '@orilla/contract/profile';
import type { Route, RouteOutput } from '@orilla/contract/route';
import { ticketRoutes } from '@orilla/contract/tickets';
import { transactionRoutes } from '@orilla/contract/transactions';
import { walletRoutes } from '@orilla/contract/wallets';
import {
  NetworkError,
  type ApiClient,
  type RequestOptions,
} from '../../src/services/ApiClient';
import {
  buildProfile,
  buildQuote,
  buildReceipt,
  buildTokens,
  buildWalletList,
} from './fixtures';

type Handler<R extends Route> = (
  request: RequestOptions<R>,
) => RouteOutput<R> | Promise<RouteOutput<R>>;

export interface FakeApiClient extends ApiClient {
  /** Sets the response for every later request to `route`. */
  setResponse<R extends Route>(
    route: R,
    response: RouteOutput<R> | Handler<R>,
  ): void;
  /** Rejects the next request to `route`; repeated calls queue up. */
  failNext(route: Route, error: Error): void;
  /** While unreachable, every request rejects with `NetworkError`. */
  setReachable(isReachable: boolean): void;
  getRequests<R extends Route>(route: R): RequestOptions<R>[];
}

function setCannedResponses({ setResponse }: FakeApiClient) {
  const emptyPage = { items: [], nextCursor: null };
  const codeDelivery = { resendAfterSeconds: 30 };

  setResponse(healthRoutes.getHealth, { status: 'ok' });
  setResponse(authRoutes.requestCode, codeDelivery);
  setResponse(authRoutes.verifyCode, () => buildTokens('pin_required'));
  setResponse(authRoutes.confirmSession, { stage: 'active' });
  setResponse(authRoutes.createDeviceSecret, { deviceSecret: 'new-secret' });
  setResponse(authRoutes.revokeDeviceSecret, {});
  setResponse(authRoutes.signOut, {});
  setResponse(profileRoutes.requestPhoneCode, codeDelivery);
  setResponse(profileRoutes.verifyPhoneCode, {});
  setResponse(profileRoutes.createProfile, buildProfile());
  setResponse(profileRoutes.getProfile, buildProfile());
  setResponse(profileRoutes.updateProfile, ({ body }) => buildProfile(body));
  setResponse(
    walletRoutes.listWallets,
    buildWalletList({ EUR: { balance: '100' }, USDC: { balance: '20' } }),
  );
  setResponse(ibanRoutes.getIban, { iban: null });
  setResponse(exchangeRoutes.createQuote, ({ body }) => buildQuote(body));
  setResponse(beneficiaryRoutes.listBeneficiaries, emptyPage);
  setResponse(noticeRoutes.countUnread, { count: 0 });
  setResponse(planRoutes.listPlans, emptyPage);
  setResponse(ticketRoutes.listTickets, emptyPage);
  setResponse(transactionRoutes.listTransactions, emptyPage);
  setResponse(transactionRoutes.getReceipt, ({ params }) =>
    buildReceipt(params),
  );
}

/** Answers from canned responses; no request changes a later answer. */
export function createFakeApiClient(): FakeApiClient {
  const responses = new Map<Route, unknown>();
  const failures = new Map<Route, Error[]>();
  const requests: { route: Route; options: unknown }[] = [];
  let isReachable = true;

  const api: FakeApiClient = {
    async request(route, options) {
      requests.push({ route, options });
      if (!isReachable) {
        throw new NetworkError('The fake API is unreachable');
      }
      const failure = failures.get(route)?.shift();
      if (failure) {
        throw failure;
      }
      const response = responses.get(route);
      if (response === undefined) {
        throw new ApiError(
          'not_found',
          `No response is set for ${route.method} ${route.path}`,
        );
      }
      return typeof response === 'function' ? response(options) : response;
    },
    async download(route, options) {
      await api.request(route, options);
      return { uri: `file:///${options.fileName}`, mimeType: route.mediaType };
    },
    setResponse(route, response) {
      responses.set(route, response);
    },
    failNext(route, error) {
      failures.set(route, [...(failures.get(route) ?? []), error]);
    },
    setReachable(value) {
      isReachable = value;
    },
    getRequests<R extends Route>(route: R) {
      return requests
        .filter(request => request.route === route)
        .map(request => request.options as RequestOptions<R>);
    },
  };

  setCannedResponses(api);
  return api;
}
