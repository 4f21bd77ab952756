import type { Page } from '@orilla/contract/common';

/** Removes the item with `id` from `pages`. Their cursors stay valid. */
export function removeListItem<Item extends { id: string }>(
  pages: Page<Item>[],
  id: string,
): Page<Item>[] {
  return pages.map(page => ({
    ...page,
    items: page.items.filter(item => item.id !== id),
  }));
}

/**
 * Replaces or inserts `newItem` in `pages`, which are sorted by descending id.
 * An item that belongs after them is left for the page that will load it.
 */
export function setListItem<Item extends { id: string }>(
  pages: Page<Item>[],
  newItem: Item,
): Page<Item>[] {
  const targetPage = pages.find(
    ({ items, nextCursor }) =>
      nextCursor === null || items.some(item => item.id <= newItem.id),
  );
  return pages.map(page => {
    if (page !== targetPage) {
      return page;
    }
    const newerItems = page.items.filter(item => item.id > newItem.id);
    const olderItems = page.items.filter(item => item.id < newItem.id);
    return { ...page, items: [...newerItems, newItem, ...olderItems] };
  });
}
