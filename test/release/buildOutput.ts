import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** `filePath` is relative to the repository root, like every path in this module. */
export function readOutput(filePath: string): Buffer {
  return readFileSync(path.join(ROOT_DIRECTORY, filePath));
}

/** Throws if nothing matches, so that no check passes for lack of input. */
export function findOutputs(directory: string, namePattern: RegExp): string[] {
  const names = readdirSync(path.join(ROOT_DIRECTORY, directory), {
    recursive: true,
    encoding: 'utf8',
  });
  const matches = names.filter((name) => namePattern.test(name));
  if (matches.length === 0) throw new Error(`No file in ${directory} matches ${namePattern}.`);
  return matches.map((name) => path.join(directory, name));
}

/** Returns the path of each module in an export's bundles, from their source maps. */
export function listModules(exportName: 'web' | 'native' | 'dev'): string[] {
  return findOutputs(`dist/source-maps/${exportName}`, /\.map$/).flatMap(
    (mapPath) => JSON.parse(readOutput(mapPath).toString()).sources,
  );
}
