import AxeBuilder from '@axe-core/playwright';
import { DEFAULT_APPEARANCE, setAppearance } from './screenStates/appearance';
import { SCENARIOS } from './screenStates/scenarios';
import { expect, test } from './support';

test.use({ reducedMotion: 'reduce' });

async function findViolations(page) {
  // Legacy mode skips the support for iframes, which opens a second page for each run.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations.map(
    ({ id, nodes }) =>
      `${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
  );
}

/** Returns the text that extends past the window's sides, outside a horizontal scroller. */
function findClippedText(page) {
  return page.evaluate(() => {
    const isInScroller = (element) =>
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' || isInScroller(element.parentElement));
    return [...document.querySelectorAll('.is_Text')]
      .filter(
        (element) => element.getBoundingClientRect().right > innerWidth && !isInScroller(element),
      )
      .map((element) => element.textContent);
  });
}

async function checkScreen(page, screenName) {
  await setAppearance(page, { width: 1280, colorScheme: 'dark' });
  expect.soft(await findViolations(page), `${screenName}, wide and dark`).toEqual([]);
  await setAppearance(page, { ...DEFAULT_APPEARANCE, textPercent: 200 });
  expect.soft(await findClippedText(page), `${screenName} at 200% text size`).toEqual([]);
  await setAppearance(page, DEFAULT_APPEARANCE);
  expect.soft(await findViolations(page), `${screenName}, narrow and light`).toEqual([]);
}

for (const [scenarioName, runScenario] of Object.entries(SCENARIOS)) {
  test(`the ${scenarioName} screens are accessible`, async ({
    organization,
    openAs,
    openDevice,
    allowErrors,
  }) => {
    test.slow();
    await runScenario({ organization, openAs, openDevice, allowErrors }, checkScreen);
  });
}
