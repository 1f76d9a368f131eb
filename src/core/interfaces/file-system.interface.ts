/**
 * Files that the system never purges. Paths are relative to the app's own
 * directory, whose absolute path changes when iOS updates the app.
 * Writing creates the parent directories, and rejects with `StorageError`.
 */
export interface FileSystem {
  writeText(path: string, text: string): Promise<void>;
  readText(path: string): Promise<string>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  readBytes(path: string): Promise<Uint8Array>;
  hasFile(path: string): Promise<boolean>;
  /** Returns a URI that `<Image>` can load. It is valid until the app exits. */
  getUri(path: string): Promise<string>;
  /** Returns an empty array if the directory does not exist. */
  listFileNames(directoryPath: string): Promise<string[]>;
  /** Removes a file or a whole directory, if it exists. */
  remove(path: string): Promise<void>;
}
