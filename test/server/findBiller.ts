import { billerRoutes, type Biller } from '@orilla/contract/billers';
import type { TestHolder } from './createTestHolder';

export async function findBiller(
  holder: TestHolder,
  q: string,
  country: Biller['country'] = 'AR',
): Promise<Biller> {
  const { items } = await holder.request(billerRoutes.searchBillers, {
    query: { country, q },
  });
  return items[0]!;
}
