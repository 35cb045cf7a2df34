import { cp } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { resolveFromRoot } from '../paths';

/** `app` is the release entry and `dev` the development entry. */
export type ExpoProject = 'app' | 'dev';

/** What pdf.js requests at run time: each path in pdfjs-dist, with its path under `public/`. */
const PDFJS_FILES = {
  'legacy/build/pdf.worker.min.mjs': 'pdf.worker.min.mjs',
  cmaps: 'pdfjs/cmaps',
  iccs: 'pdfjs/iccs',
  standard_fonts: 'pdfjs/standard_fonts',
  wasm: 'pdfjs/wasm',
};

/** Completes the project's `public/`. Expo serves no directory outside the project. */
export async function copyPublicFiles(project: ExpoProject): Promise<void> {
  const requireFromApp = createRequire(resolveFromRoot('app/package.json'));
  const pdfjsDirectory = path.dirname(requireFromApp.resolve('pdfjs-dist/package.json'));
  for (const [source, destination] of Object.entries(PDFJS_FILES)) {
    await cp(path.join(pdfjsDirectory, source), resolveFromRoot('app/public', destination), {
      recursive: true,
    });
  }
  if (project === 'dev') {
    await cp(resolveFromRoot('app/public'), resolveFromRoot('dev/public'), { recursive: true });
  }
}
