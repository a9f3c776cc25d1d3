interface TextSegment {
  text: string;
  termId?: string;
}

const TERM_LINK_PATTERN = /\[([^\]]+)\]\(([a-z0-9-]+)\)/g;

/** Splits a page body into plain segments and `[text](term-id)` links. */
export function parseTermLinks(body: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const match of body.matchAll(TERM_LINK_PATTERN)) {
    segments.push({ text: body.slice(offset, match.index) }, { text: match[1], termId: match[2] });
    offset = match.index + match[0].length;
  }
  segments.push({ text: body.slice(offset) });
  return segments.filter((segment) => segment.text !== '');
}
