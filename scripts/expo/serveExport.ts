import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import sirv from 'sirv';
import { resolveFromRoot } from '../paths';
import { startHttpServer } from '../stack/startHttpServer';
import { EXPORT_TARGETS } from './exportProject';

/** Serves an export as a web host would: scripts gzipped, and index.html for every screen's path. */
export async function serveExport(
  targetName: keyof typeof EXPORT_TARGETS,
  port: number,
  host: string,
): Promise<void> {
  const directory = resolveFromRoot(EXPORT_TARGETS[targetName].outputDirectory);
  const names = await readdir(directory, { recursive: true });
  for (const name of names.filter((name) => /\.m?js$/.test(name))) {
    const filePath = path.join(directory, name);
    await writeFile(`${filePath}.gz`, gzipSync(await readFile(filePath)));
  }
  await startHttpServer(sirv(directory, { single: true, gzip: true, etag: true }), port, host);
}
