import path from 'node:path';
import type { Page, Request } from '@playwright/test';
import { findOverflowingTexts, measureHiddenHeight } from './measureLayout';
import { selectVariants, type Target, type Variant } from './variants';

// Longer than the debounce of searches and quotes.
const IDLE_INTERVAL_MS = 400;
const MAX_HEIGHT = 1400;

/** Saves and checks the current screen in each variant. `isLoading` skips the wait for open requests. */
export type Capture = (
  name: string,
  options?: { isLoading?: boolean },
) => Promise<void>;

interface CaptureOptions extends Target {
  outputDirectory: string;
  isAudited: boolean;
  onProblem(description: string): void;
}

function waitForLayout(page: Page): Promise<void> {
  return page.evaluate(async () => {
    // A resize reaches `onLayout` in one frame, and its state renders in the next.
    for (let frame = 0; frame < 3; frame++) {
      await new Promise(requestAnimationFrame);
    }
  });
}

/** react-native-web has no font scale, so its text elements are zoomed instead. */
function setFontScale(page: Page, fontScale: number): Promise<void> {
  return page.evaluate(zoom => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(`[dir=auto]:not([aria-hidden], a *) { zoom: ${zoom} }`);
    document.adoptedStyleSheets = zoom === 1 ? [] : [sheet];
  }, fontScale);
}

async function applyVariant(
  page: Page,
  { colorScheme, viewport, isFullLength, fontScale = 1 }: Variant,
): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await setFontScale(page, fontScale);
  await waitForLayout(page);
  if (isFullLength) {
    const height = viewport.height + (await measureHiddenHeight(page));
    await page.setViewportSize({
      ...viewport,
      height: Math.min(height, MAX_HEIGHT),
    });
    await waitForLayout(page);
  }
}

export function createCapture(
  page: Page,
  { variants, outputDirectory, isAudited, onProblem }: CaptureOptions,
): Capture {
  const openRequests = new Set<Request>();
  page.on('request', request => openRequests.add(request));
  page.on('requestfinished', request => openRequests.delete(request));
  page.on('requestfailed', request => openRequests.delete(request));
  page.on('domcontentloaded', () => openRequests.clear());

  return async (name, { isLoading = false } = {}) => {
    await page.mouse.move(0, 0);
    do {
      await page.waitForTimeout(IDLE_INTERVAL_MS);
    } while (openRequests.size > 0 && !isLoading);

    for (const variant of selectVariants(variants)) {
      const fileName = `${name}.${variant.name}.png`;
      await applyVariant(page, variant);
      await page.screenshot({
        path: path.join(outputDirectory, fileName),
        animations: 'disabled',
        fullPage: variant.isFullLength,
      });
      for (const text of await findOverflowingTexts(page)) {
        onProblem(`${fileName} overflow: ${text}`);
      }
      const audits = isAudited ? variant.audits : undefined;
      for (const audit of audits ?? []) {
        for (const problem of await audit(page)) {
          onProblem(`${fileName} ${problem}`);
        }
      }
    }
    await applyVariant(page, variants[0]!);
  };
}
