import type { CollectionName, Collections } from '../records';

export type FilterOperator = '==' | 'in' | 'array-contains' | '<=' | '>=';

/** A query without its values. Tests check every shape against the indexes. */
export type QueryShape = {
  [Name in CollectionName]: {
    collection: Name;
    where: Partial<Record<keyof Collections[Name], FilterOperator>>;
    /** Sort keys, in the order written. */
    orderBy?: Partial<Record<keyof Collections[Name], 'asc' | 'desc'>>;
  };
}[CollectionName];

export type FilterValue = string | number | boolean | readonly string[];

/** One value for each filter of `Shape`. */
export type QueryValues<Shape extends QueryShape> = Record<keyof Shape['where'], FilterValue>;

export type QueryRecord<Shape extends QueryShape> = Collections[Shape['collection']];
