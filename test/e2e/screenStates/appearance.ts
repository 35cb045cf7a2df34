import { expect, type Page } from '@playwright/test';

export interface Appearance {
  width: number;
  colorScheme: 'light' | 'dark';
  textPercent?: number;
}

export const DEFAULT_APPEARANCE: Appearance = { width: 390, colorScheme: 'light' };

function waitForRedraw(page: Page) {
  return page.evaluate(
    () =>
      new Promise((resolve) =>
        requestAnimationFrame(() => requestIdleCallback(resolve, { timeout: 500 })),
      ),
  );
}

/** Changes the window and system settings of an open page, and waits until it has redrawn. */
export async function setAppearance(
  page: Page,
  { width, colorScheme, textPercent = 100 }: Appearance,
) {
  await page.setViewportSize({ width, height: 844 });
  await page.emulateMedia({ colorScheme });
  await page.evaluate(
    (fontSize) => (document.documentElement.style.fontSize = fontSize),
    `${textPercent}%`,
  );
  await expect(page.locator(`#root .t_${colorScheme}`).first()).toBeAttached();
  await waitForRedraw(page);
  // A wider layout can reveal a receipt.
  await expect(page.getByRole('progressbar', { name: 'Loading document' })).toHaveCount(0);
  await waitForRedraw(page);
}
