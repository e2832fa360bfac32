/**
 * The server's side of the venue's file hosting. An upload's URL is at most
 * 1,500 bytes, which is Firestore's limit for a value in a query.
 */
export interface MediaStore {
  /**
   * Returns the uploader's user id, or null unless `url` is exactly a URL that
   * an upload returned. It must not fetch `url`.
   */
  ownerOf(url: string): Promise<string | null>;
  /** A missing file resolves. */
  delete(url: string): Promise<void>;
}
