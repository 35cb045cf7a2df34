import { mkdir, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { resolveFromRoot } from '../paths';
import { runCommand } from '../processes/commands';
import { EXPO_ENVIRONMENT } from './expoEnvironment';
import { copyPublicFiles, type ExpoProject } from './publicFiles';

interface ExportTarget {
  project: ExpoProject;
  platforms: string[];
  outputDirectory: string;
}

const EXPORT_TARGETS = {
  web: { project: 'app', platforms: ['web'], outputDirectory: 'app/dist' },
  native: { project: 'app', platforms: ['ios', 'android'], outputDirectory: 'app/dist-native' },
  dev: { project: 'dev', platforms: ['web'], outputDirectory: 'dev/dist' },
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
  const { project, platforms, outputDirectory } = EXPORT_TARGETS[targetName];
  console.log(`Exporting ${outputDirectory} (${platforms.join(', ')})`);
  await copyPublicFiles(project);
  await runCommand({
    argv: [
      ...['expo', 'export', '--output-dir', resolveFromRoot(outputDirectory)],
      ...platforms.flatMap((platform) => ['--platform', platform]),
      '--source-maps',
    ],
    cwd: resolveFromRoot(project),
    env: EXPO_ENVIRONMENT,
  });
  await moveSourceMaps(
    resolveFromRoot(outputDirectory),
    resolveFromRoot('dist/source-maps', targetName),
  );
}
