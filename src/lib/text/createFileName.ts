/** File systems allow 255 bytes, and a code point takes up to 4. */
const MAX_NAME_LENGTH = 60;

/** Returns a readable file name from user text, without separators, URL syntax or a leading dot. */
export function createFileName(text: string, extension: string): string {
  const safeText = text.replace(/[\u0000-\u001f\s/\\:*?"<>|#%[\]{}^`]+/g, ' ').replace(/^[. ]+/, '');
  const name = Array.from(safeText)
    .slice(0, MAX_NAME_LENGTH)
    .join('')
    .replace(/[. ]+$/, '');
  return `${name || 'Linger'}.${extension}`;
}
