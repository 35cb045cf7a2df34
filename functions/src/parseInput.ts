import { FailureError } from './FailureError';

interface Issue {
  path: PropertyKey[];
  message: string;
}

/** The part of a domain schema that the server uses. */
export interface Schema<Output> {
  safeParse(
    data: unknown,
  ): { success: true; data: Output } | { success: false; error: { issues: Issue[] } };
}

/** Returns the innermost property name, so `fields.approval_scope[2]` maps to its form field. */
function getFieldName({ path }: Issue): string {
  return path.filter((key) => typeof key === 'string').at(-1) ?? 'input';
}

/** Returns the normalized input, or throws `invalid_input` with the first error of each field. */
export function parseInput<Output>(schema: Schema<Output>, data: unknown): Output {
  const result = schema.safeParse(data);
  if (result.success) return result.data;

  const fieldErrors: Record<string, string> = {};
  for (const issue of result.error.issues) fieldErrors[getFieldName(issue)] ??= issue.message;
  throw new FailureError({ reason: 'invalid_input', fieldErrors });
}
