import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { context } from 'esbuild';
import manifest from './package.json';

interface BuildOptions {
  outputDirectory: string;
  /** The module that exports the functions. Defaults to the release's. */
  entryPoint?: string;
  /** Rebuilds on each source change until `stop` is called. */
  watch?: boolean;
}

export interface FunctionsBuild {
  stop: () => Promise<void>;
}

/** The platform loads these itself. All other packages, the domain included, are inlined. */
const EXTERNAL_PACKAGES = ['firebase-admin', 'firebase-functions'] as const;

const deployedManifest = {
  name: 'waystamp-functions',
  version: manifest.version,
  private: true,
  main: 'index.js',
  engines: { node: '22' },
  dependencies: Object.fromEntries(
    EXTERNAL_PACKAGES.map((name) => [name, manifest.dependencies[name]]),
  ),
};

/** Writes a directory that installs and loads outside the repository. Other files in it stay. */
export async function buildFunctions({
  outputDirectory,
  entryPoint = `${manifest.name}/src/index.ts`,
  watch = false,
}: BuildOptions): Promise<FunctionsBuild> {
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(
    path.join(outputDirectory, 'package.json'),
    `${JSON.stringify(deployedManifest, null, 2)}\n`,
  );
  const bundler = await context({
    entryPoints: [entryPoint],
    outfile: path.join(outputDirectory, deployedManifest.main),
    bundle: true,
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    external: [...EXTERNAL_PACKAGES],
    logLevel: 'warning',
  });
  await bundler.rebuild();
  await (watch ? bundler.watch() : bundler.dispose());
  return { stop: () => bundler.dispose() };
}
