export interface PickedDocument {
  uri: string;
  /** In bytes. Some document providers do not report it. */
  size?: number;
}

export interface DocumentPicker {
  /** Returns null on cancel. */
  pickDocument(): Promise<PickedDocument | null>;
}
