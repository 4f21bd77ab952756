import { QueryClient } from '@tanstack/react-query';
import { trimPages } from './trimPages';

const QUERY_KEY = ['/transactions', {}, 'pages'];

function trimTwoPages() {
  const queryClient = new QueryClient();
  queryClient.setQueryData(
    QUERY_KEY,
    { pages: ['first', 'second'], pageParams: [null, 'cursor'] },
    { updatedAt: 1000 },
  );
  trimPages(queryClient, ['/transactions']);
  return queryClient.getQueryState(QUERY_KEY);
}

test('keeps only the first page', () => {
  expect(trimTwoPages().data).toEqual({ pages: ['first'], pageParams: [null] });
});

test('keeps the time at which the data was fetched', () => {
  expect(trimTwoPages().dataUpdatedAt).toBe(1000);
});
