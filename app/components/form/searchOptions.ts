import { toSearchKey } from '@waystamp/domain/text';

export interface Option {
  id: string;
  label: string;
  description?: string;
  /** Further text that a search matches, such as a country's code and native name. */
  keywords?: string;
}

/**
 * Indexes `options` once and returns a search function. Every word of the query must occur;
 * whole-word matches rank first, then labels that start with the query.
 */
export function createOptionSearch(options: readonly Option[]): (query: string) => Option[] {
  const entries = options.map((option) => ({
    option,
    key: ` ${toSearchKey([option.label, option.description, option.keywords].join(' '))} `,
  }));
  return (query) => {
    const queryKey = toSearchKey(query);
    const words = queryKey.split(' ');
    const computeRank = (key: string): number =>
      (key.includes(` ${queryKey} `) ? 2 : 0) + (key.startsWith(` ${queryKey}`) ? 1 : 0);
    return entries
      .filter(({ key }) => words.every((word) => key.includes(word)))
      .map(({ option, key }) => ({ option, rank: computeRank(key) }))
      .sort((first, second) => second.rank - first.rank)
      .map(({ option }) => option);
  };
}

/** Moves the options named by `recentIds` to the front, in that order. */
export function moveRecentFirst(
  options: readonly Option[],
  recentIds: readonly (string | null)[],
): Option[] {
  const optionsById = new Map(options.map((option) => [option.id, option]));
  const recentOptions = recentIds.flatMap((id) => (id === null ? [] : (optionsById.get(id) ?? [])));
  return [...new Set([...recentOptions, ...options])];
}
