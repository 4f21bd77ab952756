import type { Page } from '@playwright/test';

/** Returns the visible texts that cross a side of the viewport, unless they scroll or end in an ellipsis. */
export function findOverflowingTexts(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    function isInHorizontalScroller(element: Element | null): boolean {
      return (
        element !== null &&
        (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
          isInHorizontalScroller(element.parentElement))
      );
    }

    const texts: string[] = [];
    const range = document.createRange();
    const walker = document.createTreeWalker(
      document.body,
      NodeFilter.SHOW_TEXT,
    );
    while (walker.nextNode()) {
      const { parentElement, textContent } = walker.currentNode;
      range.selectNode(walker.currentNode);
      const { left, right } = range.getBoundingClientRect();
      if (
        (left < -1 || right > window.innerWidth + 1) &&
        parentElement!.checkVisibility({ opacityProperty: true }) &&
        !parentElement!.closest('[aria-hidden=true]') &&
        getComputedStyle(parentElement!).textOverflow !== 'ellipsis' &&
        !isInHorizontalScroller(parentElement)
      ) {
        texts.push(textContent!);
      }
    }
    return texts;
  });
}

/** Returns how many pixels the longest vertical scroller of the top sheet or screen hides. */
export function measureHiddenHeight(page: Page): Promise<number> {
  return page.evaluate(() => {
    const root = document.querySelector('[role=dialog]') ?? document;
    const hiddenHeights = [
      ...root.querySelectorAll('div:not([aria-hidden=true] *)'),
    ]
      .filter(element => getComputedStyle(element).overflowY === 'auto')
      .map(element => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...hiddenHeights);
  });
}
