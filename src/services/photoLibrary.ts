export interface PhotoLibrary {
  /** Opens the system picker, which needs no permission. Returns up to maxCount URIs, or none on cancel. */
  pickImages(maxCount: number): Promise<string[]>;
  /** Returns the URIs of a pick that finished after Android destroyed the activity. */
  getPendingImages(): Promise<string[]>;
  /** Asks for add-only access and returns whether it is granted. */
  requestSavePermission(): Promise<boolean>;
  saveImage(path: string): Promise<void>;
}
