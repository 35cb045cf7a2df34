import { LOOPBACK_HOST, type Addresses } from '@waystamp/dev/addresses';
import { resolveFromRoot } from '../paths';
import { startService } from '../processes/commands';
import { EXPO_ENVIRONMENT } from './expoEnvironment';
import { copyPublicFiles } from './publicFiles';

const ROUTINE_LINE_PATTERNS = [
  /[░▓]|Logs for your project|^\s*$/,
  // React and React Native Web log these at every page load.
  /Download the React DevTools|Running application "main"|"rootTag"/,
  /^(Development-level warnings|Performance optimizations)/,
];

/** Serves the development entry with Metro, to browsers and to development builds. */
export async function startDevServer({ host, ports, appUrl }: Addresses): Promise<void> {
  await copyPublicFiles('dev');
  await startService({
    name: 'The Expo development server',
    argv: [
      'expo',
      'start',
      '--port',
      String(ports.app),
      host === LOOPBACK_HOST ? '--localhost' : '--lan',
    ],
    cwd: resolveFromRoot('dev'),
    env: {
      ...EXPO_ENVIRONMENT,
      // Metro watches no files while CI is set.
      CI: 'false',
      EXPO_PUBLIC_DEV_APP_URL: appUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
    readyPattern: /Waiting on http/,
    onOutput(line) {
      if (!ROUTINE_LINE_PATTERNS.some((pattern) => pattern.test(line))) console.log(line);
    },
  });
}

/** Fills Metro's cache, lazy chunks included. Metro prints any error in the source itself. */
export async function warmWebBundle({ appUrl }: Addresses): Promise<void> {
  const html = await (await fetch(appUrl)).text();
  const bundleUrl = new URL(/<script src="([^"]+)"/.exec(html)?.[1] ?? '/', appUrl);
  bundleUrl.searchParams.set('lazy', 'false');
  await (await fetch(bundleUrl)).arrayBuffer();
}
