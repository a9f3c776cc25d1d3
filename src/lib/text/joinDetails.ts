/** Joins the parts of a status line with middle dots, skipping absent parts. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
