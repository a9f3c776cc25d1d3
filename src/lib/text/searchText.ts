/** Folds case, full-width forms and accents. Stored search text and queries must both pass through it. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase();
}

/** Returns the normalised words of `query`. A match must contain all of them. */
export function splitSearchWords(query: string): string[] {
  return normalizeSearchText(query)
    .split(/[\s,、]+/)
    .filter(Boolean);
}

export function matchesSearchQuery(fields: readonly string[], query: string): boolean {
  const searchText = normalizeSearchText(fields.join('\n'));
  return splitSearchWords(query).every((word) => searchText.includes(word));
}
