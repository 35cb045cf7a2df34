/** Joins the non-empty parts of a subtitle: `Meals · Jan 12`. */
export function joinDetails(...parts: (string | null | undefined)[]): string {
  return parts.filter((part) => part?.trim()).join(' · ');
}
