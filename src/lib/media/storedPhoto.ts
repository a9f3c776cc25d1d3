import type { Size } from '../catalogue/schemas/primitives';

/** Holds every stored image, as an immutable file named "<uuid>.jpg". */
export const MEDIA_DIRECTORY = 'media';

/** An upright JPEG and its thumbnail. Any number of rows may share the two files. */
export interface StoredPhoto extends Size {
  path: string;
  thumbnailPath: string;
}

/** An image that the learner picked: a file outside the media directory, or a photo that a row already references. */
export type ImageSource =
  { kind: 'file'; uri: string } | { kind: 'stored'; photo: StoredPhoto; journalEntryId: string | null };

export interface PickedPhoto extends StoredPhoto {
  journalEntryId: string | null;
}
