/**
 * Files that the app keeps on disk, addressed by name because iOS changes the
 * container's absolute path on each app update.
 */
export interface FileStore {
  /** Maps the name of each stored file to its local URI. */
  listFiles(): Promise<Record<string, string>>;
  /** Rejects on a timeout or a non-2xx status, leaving no partial file. */
  downloadFile(url: string, name: string): Promise<void>;
  deleteFile(name: string): Promise<void>;
  /** Reads any local URI, such as a picked image's. */
  readBytes(uri: string): Promise<Uint8Array>;
}
