// `npm run screenshots`: a command, not a test. It borrows the browser tests' runner and fixtures.
import { DEFAULT_APPEARANCE, setAppearance } from '../e2e/screenStates/appearance';
import { SCENARIOS } from '../e2e/screenStates/scenarios';
import { test } from '../e2e/support';

const OUTPUT_DIRECTORY = '.local/screenshots';
/** Time for a loaded receipt to be decoded and drawn. */
const SETTLE_TIME_MS = 250;

const APPEARANCES = {
  '320-light': { width: 320, colorScheme: 'light' },
  '320-dark': { width: 320, colorScheme: 'dark' },
  '390-dark': { width: 390, colorScheme: 'dark' },
  '1280-dark': { width: 1280, colorScheme: 'dark' },
  '1280-light': { width: 1280, colorScheme: 'light' },
  '390-large-text': { ...DEFAULT_APPEARANCE, textPercent: 200 },
  '390-light': DEFAULT_APPEARANCE,
};

test.use({ reducedMotion: 'reduce' });

for (const [scenarioName, runScenario] of Object.entries(SCENARIOS)) {
  test(scenarioName, async ({ organization, openAs, openDevice, allowErrors }) => {
    await runScenario(
      { organization, openAs, openDevice, allowErrors },
      async (page, screenName) => {
        for (const [appearanceName, appearance] of Object.entries(APPEARANCES)) {
          await setAppearance(page, appearance);
          await page.waitForTimeout(SETTLE_TIME_MS);
          await page.screenshot({
            path: `${OUTPUT_DIRECTORY}/${appearanceName}/${scenarioName}-${screenName}.png`,
          });
        }
      },
    );
  });
}
