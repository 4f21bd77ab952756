import type { Page } from '@orilla/contract/common';
import type { Route } from '@orilla/contract/route';
import type { DataProvider } from 'react-admin';
import type { ConsoleResource } from '../ConsoleResource';
import { sendRequest } from './sendRequest';

async function rejectOperation(resource: string): Promise<never> {
  throw new Error(
    `Resource "${resource}" supports only getList. Call other routes with sendRequest`,
  );
}

export function createDataProvider(resources: ConsoleResource[]): DataProvider {
  // react-admin numbers its pages and loads them in order, so each page stores the next one's cursor.
  const cursorsByPage = new Map<string, string>();

  function getListRoute(resource: string): Route {
    const route = resources.find(({ name }) => name === resource)?.listRoute;
    if (!route) {
      throw new Error(`Resource "${resource}" has no listRoute`);
    }
    return route;
  }

  return {
    async getList(resource, { filter, pagination }) {
      const { page = 1, perPage: limit } = pagination ?? {};
      const getPageKey = (pageNumber: number): string =>
        JSON.stringify([resource, filter, limit, pageNumber]);
      const query = {
        ...filter,
        limit,
        cursor: cursorsByPage.get(getPageKey(page)),
      };
      const { items, nextCursor } = (await sendRequest(getListRoute(resource), {
        query,
      } as never)) as Page<never>;
      if (nextCursor) {
        cursorsByPage.set(getPageKey(page + 1), nextCursor);
      }
      return {
        data: items,
        pageInfo: { hasNextPage: nextCursor !== null, hasPreviousPage: false },
      };
    },
    getOne: rejectOperation,
    getMany: rejectOperation,
    getManyReference: rejectOperation,
    create: rejectOperation,
    update: rejectOperation,
    updateMany: rejectOperation,
    delete: rejectOperation,
    deleteMany: rejectOperation,
  };
}
