import { mkdir, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { PROJECT_ID } from '@waystamp/dev/addresses';
import { resolveFromRoot } from '../paths';
import { runCommand } from '../processes/commands';
import { addCompileHint } from './addCompileHint';
import { EXPO_ENVIRONMENT } from './expoEnvironment';
import { copyPublicFiles, type ExpoProject } from './publicFiles';

interface ExportTarget {
  project: ExpoProject;
  platforms: string[];
  outputDirectory: string;
  env?: Record<string, string>;
}

export const EXPORT_TARGETS = {
  web: { project: 'app', platforms: ['web'], outputDirectory: 'app/dist' },
  native: { project: 'app', platforms: ['ios', 'android'], outputDirectory: 'app/dist-native' },
  dev: { project: 'dev', platforms: ['web'], outputDirectory: 'dev/dist' },
  // The release entry shows the sign-in form only if it has settings.
  bench: {
    project: 'app',
    platforms: ['web'],
    outputDirectory: 'app/.local/bench',
    env: {
      EXPO_PUBLIC_FIREBASE_API_KEY: PROJECT_ID,
      EXPO_PUBLIC_FIREBASE_PROJECT_ID: PROJECT_ID,
      EXPO_PUBLIC_FIREBASE_APP_ID: PROJECT_ID,
    },
  },
} satisfies Record<string, ExportTarget>;

/** Moves the source maps out of an export, so that publishing it does not publish the source. */
async function moveSourceMaps(exportDirectory: string, mapDirectory: string): Promise<void> {
  await rm(mapDirectory, { recursive: true, force: true });
  await mkdir(mapDirectory, { recursive: true });
  for (const name of await readdir(exportDirectory, { recursive: true })) {
    if (name.endsWith('.map')) {
      await rename(path.join(exportDirectory, name), path.join(mapDirectory, path.basename(name)));
    }
  }
}

/** Writes a production-mode export, and its source maps to `dist/source-maps/<targetName>`. */
export async function exportProject(targetName: keyof typeof EXPORT_TARGETS): Promise<void> {
  const { project, platforms, outputDirectory, env }: ExportTarget = EXPORT_TARGETS[targetName];
  console.log(`Exporting ${outputDirectory} (${platforms.join(', ')})`);
  await copyPublicFiles(project);
  await runCommand({
    argv: [
      ...['expo', 'export', '--output-dir', resolveFromRoot(outputDirectory)],
      ...platforms.flatMap((platform) => ['--platform', platform]),
      '--source-maps',
    ],
    cwd: resolveFromRoot(project),
    env: { ...EXPO_ENVIRONMENT, ...env },
  });
  if (platforms.includes('web')) await addCompileHint(resolveFromRoot(outputDirectory));
  await moveSourceMaps(
    resolveFromRoot(outputDirectory),
    resolveFromRoot('dist/source-maps', targetName),
  );
}
