import { countries } from 'countries-list';

export interface Country {
  /** ISO 3166-1 alpha-2. */
  code: string;
  name: string;
  nativeName: string;
}

export const COUNTRIES: readonly Country[] = Object.entries(countries).map(([code, country]) => ({
  code,
  name: country.name,
  nativeName: country.native,
}));

const namesByCode = new Map(COUNTRIES.map(({ code, name }) => [code, name]));

export function findCountryName(code: string | null): string | undefined {
  return code === null ? undefined : namesByCode.get(code);
}
