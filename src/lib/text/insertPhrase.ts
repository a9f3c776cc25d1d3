const LATIN_WORD_START = /^[A-Za-z0-9]/;

/** Inserts `phrase` at `index`, adding the spaces that Latin text needs and dropping a trailing ellipsis. */
export function insertPhrase(text: string, phrase: string, index: number): { text: string; cursorIndex: number } {
  const before = text.slice(0, index);
  const after = text.slice(index);
  const isLatin = LATIN_WORD_START.test(phrase);
  const leadingSpace = isLatin && /\S$/.test(before) ? ' ' : '';
  const trailingSpace = isLatin && (after === '' || LATIN_WORD_START.test(after)) ? ' ' : '';
  const textBeforeCursor = before + leadingSpace + phrase.replace(/\s*…+$/, '') + trailingSpace;
  return { text: textBeforeCursor + after, cursorIndex: textBeforeCursor.length };
}
