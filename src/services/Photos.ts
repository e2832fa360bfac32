export interface LocalImage {
  uri: string;
  mimeType: string;
  byteCount: number;
  /** Pixel dimensions with the EXIF orientation applied. */
  width: number;
  height: number;
}

export interface Photos {
  /** Opens the system picker. Returns the unmodified file, or null on cancel. */
  pickImage(): Promise<LocalImage | null>;
  /** Returns an upright JPEG without metadata. It never enlarges. */
  resizeImage(uri: string, maxEdgePixels: number): Promise<LocalImage>;
  /** Requires the `gallery` permission. */
  saveToGallery(uri: string): Promise<void>;
  /** Opens the share sheet for a JPEG. Cancelling resolves. */
  shareImage(uri: string): Promise<void>;
}
