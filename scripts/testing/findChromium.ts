import which from 'which';
import { UsageError } from '../processes/runScript';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns the path of the browser: WAYSTAMP_CHROMIUM, or else the first one on PATH. */
export async function findChromium(): Promise<string> {
  const setting = process.env.WAYSTAMP_CHROMIUM;
  for (const command of setting ? [setting] : CHROMIUM_COMMANDS) {
    const executablePath = await which(command, { nothrow: true });
    if (executablePath) return executablePath;
  }
  throw new UsageError(
    'The browser tests need Chromium: install it on PATH, or set WAYSTAMP_CHROMIUM to its executable.',
  );
}
