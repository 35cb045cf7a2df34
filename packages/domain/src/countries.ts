import { countries } from 'countries-list';
import { compareNames } from './text';

export interface Country {
  /** ISO 3166-1 alpha-2. */
  code: string;
  name: string;
  /** The native name and common aliases, such as `UK`. */
  otherNames: string[];
}

export const COUNTRIES: readonly Country[] = Object.entries(countries)
  .map(([code, country]) => ({
    code,
    name: country.name,
    otherNames: [country.native, ...(country.alias ?? [])],
  }))
  .sort((first, second) => compareNames(first.name, second.name));

const namesByCode = new Map(COUNTRIES.map(({ code, name }) => [code, name]));

export function findCountryName(code: string | null): string | undefined {
  return code === null ? undefined : namesByCode.get(code);
}
