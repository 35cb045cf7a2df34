import type { FieldValues, Resolver, ResolverResult } from 'react-hook-form';

/** Messages keyed by form field. A valid field is absent or undefined. */
export type FormErrors = Record<string, string | undefined>;

/** Adapts a validation function to react-hook-form. Keys that name no form field are ignored. */
export function createResolver<Values extends FieldValues>(
  validate: (values: Values) => FormErrors,
): Resolver<Values, unknown> {
  return (values) => {
    const errorEntries = Object.entries(validate(values))
      .filter(([name, message]) => name in values && message !== undefined)
      .map(([name, message]) => [name, { type: 'validate', message }] as const);
    if (errorEntries.length === 0) return { values, errors: {} };
    return { values: {}, errors: Object.fromEntries(errorEntries) } as ResolverResult<Values>;
  };
}
