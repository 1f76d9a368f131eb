/** A photo, scan or signature. */
export interface MediaFile {
  driverId: string;
  bookingId: string;
  remoteKey: string;
  /** A `FileSystem` path. */
  localPath: string;
}

export interface MediaStore {
  /**
   * Uploads the file and returns its remote key. Repeating an upload is harmless.
   * Rejects with `RefusedRequestError` if retrying cannot help.
   */
  upload(item: MediaFile): Promise<string>;
  /** Writes an uploaded file to `item.localPath`. */
  download(item: MediaFile): Promise<void>;
}
