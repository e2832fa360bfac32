export interface MediaFile {
  uri: string;
  mimeType: string;
}

/** File hosting for post photos, overlays and catalogue images. */
export interface MediaStore {
  /**
   * Stores `file` as the signed-in user and returns a URL that is unique to
   * this upload. `onProgress` receives fractions from 0 to 1. Rejects when the
   * transfer fails or stalls.
   */
  upload(
    file: MediaFile,
    onProgress?: (fraction: number) => void,
  ): Promise<string>;
  /** Deletes one of the signed-in user's uploads. A missing file resolves. */
  delete(url: string): Promise<void>;
}
