export const MEDIA_CHUNK_COLLECTION_PATH = 'mediaChunks';
export const MEDIA_CHUNK_BYTE_COUNT = 256 * 1024;

/** One part of an uploaded file. */
export type MediaChunk = {
  driverId: string;
  bookingId: string;
  remoteKey: string;
  /** 0-based. */
  index: number;
  chunkCount: number;
  bytes: Uint8Array;
};

export function getMediaChunkPath(remoteKey: string, index: number): string {
  return `${MEDIA_CHUNK_COLLECTION_PATH}/${remoteKey}_${index}`;
}
