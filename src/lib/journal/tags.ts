import { countCodePoints } from '../text/countCodePoints';
import { normalizeSearchText } from '../text/searchText';

export const MAX_TAG_COUNT = 10;
export const MAX_TAG_LENGTH = 20;
const MAX_SUGGESTION_COUNT = 8;

/** NFKC has already mapped the full-width comma, semicolon and number sign to ASCII. */
const TAG_SEPARATOR = /[,;、#\n]/;

export interface TagState {
  tags: string[];
  /** Typed text that has not been confirmed as tags. Saving confirms it. */
  tagInput: string;
}

function splitTagText(text: string): string[] {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .split(TAG_SEPARATOR)
    .map((tag) => tag.replace(/\s+/g, ' ').trim());
}

/** Returns the distinct lower-case tags in `texts`, each of which may be a list. */
export function parseTags(...texts: string[]): string[] {
  return [...new Set(texts.flatMap(splitTagText).filter(Boolean))];
}

export function confirmTagInput({ tags, tagInput }: TagState): TagState {
  return { tags: parseTags(...tags, tagInput), tagInput: '' };
}

export function findTagError(state: TagState): 'tooManyTags' | 'tagTooLong' | null {
  const { tags } = confirmTagInput(state);
  if (tags.length > MAX_TAG_COUNT) return 'tooManyTags';
  return tags.some((tag) => countCodePoints(tag) > MAX_TAG_LENGTH) ? 'tagTooLong' : null;
}

/** Returns the unused candidates that contain the tag being typed. */
export function suggestTags(candidates: readonly string[], { tags, tagInput }: TagState): string[] {
  const typedTags = splitTagText(tagInput);
  const partialTag = normalizeSearchText(typedTags.pop() ?? '');
  const usedTags = parseTags(...tags, ...typedTags);
  if (usedTags.length >= MAX_TAG_COUNT) return [];
  return parseTags(...candidates)
    .filter((tag) => !usedTags.includes(tag) && countCodePoints(tag) <= MAX_TAG_LENGTH)
    .filter((tag) => normalizeSearchText(tag).includes(partialTag))
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** Replaces the tag being typed with `suggestion` and confirms the input. */
export function acceptTagSuggestion({ tags, tagInput }: TagState, suggestion: string): TagState {
  return { tags: parseTags(...tags, ...splitTagText(tagInput).slice(0, -1), suggestion), tagInput: '' };
}
