import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');

export function resolveFromRoot(...segments: string[]): string {
  return path.join(ROOT_DIRECTORY, ...segments);
}

/** Generated configuration, logs and temporary files of one stack. Emptied at each start. */
export function getStackDirectory(portOffset: number): string {
  return resolveFromRoot('.local', `stack-${portOffset}`);
}

/** The database export and the documents that `npm run dev` keeps across restarts. */
export function getDevDataDirectory(portOffset: number): string {
  return resolveFromRoot('.local', `data-${portOffset}`);
}
