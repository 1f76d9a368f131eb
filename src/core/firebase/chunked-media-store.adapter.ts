import * as v from 'valibot';
import { MINUTE_MS } from '../../domain/duration';
import {
  getMediaChunkPath,
  MEDIA_CHUNK_BYTE_COUNT,
  type MediaChunk,
} from '../../domain/media-chunk';
import { RefusedRequestError } from '../errors';
import type { FileSystem } from '../interfaces/file-system.interface';
import type { MediaStore } from '../interfaces/media-store.interface';
import type { RemoteDatabase } from '../interfaces/remote-database.interface';
import { withTimeout } from '../utils/timeout.util';

/** Allows a chunk to pass at about 50 kbit/s. */
export const CHUNK_TIMEOUT_MS = MINUTE_MS;

const chunkContentSchema = v.object({
  chunkCount: v.number(),
  bytes: v.instance(Uint8Array),
});

/** Stores each file as Firestore documents, so the app needs no storage vendor. */
export function createChunkedMediaStore(
  database: RemoteDatabase,
  files: FileSystem,
): MediaStore {
  return {
    async upload({ driverId, bookingId, remoteKey, localPath }) {
      const fileBytes = await files.readBytes(localPath);
      if (fileBytes.length === 0) {
        throw new RefusedRequestError(`File ${localPath} is empty`);
      }
      const chunkCount = Math.ceil(fileBytes.length / MEDIA_CHUNK_BYTE_COUNT);
      for (let index = 0; index < chunkCount; index += 1) {
        const offset = index * MEDIA_CHUNK_BYTE_COUNT;
        const bytes = fileBytes.subarray(
          offset,
          offset + MEDIA_CHUNK_BYTE_COUNT,
        );
        const fields: MediaChunk = {
          driverId,
          bookingId,
          remoteKey,
          index,
          chunkCount,
          bytes,
        };
        await withTimeout(
          database.commitWrites([
            { path: getMediaChunkPath(remoteKey, index), fields },
          ]),
          CHUNK_TIMEOUT_MS,
        );
      }
      return remoteKey;
    },

    async download({ remoteKey, localPath }) {
      await files.writeBytes(
        localPath,
        await fetchMediaBytes(database, remoteKey),
      );
    },
  };
}

/** Joins the chunks of a file. Rejects if one of them has not been uploaded. */
export async function fetchMediaBytes(
  database: RemoteDatabase,
  remoteKey: string,
): Promise<Uint8Array> {
  const firstChunk = await fetchChunk(database, remoteKey, 0);
  const fileBytes = new Uint8Array(
    firstChunk.chunkCount * MEDIA_CHUNK_BYTE_COUNT,
  );
  let byteCount = 0;
  for (let index = 0; index < firstChunk.chunkCount; index += 1) {
    const { bytes } =
      index === 0 ? firstChunk : await fetchChunk(database, remoteKey, index);
    fileBytes.set(bytes, byteCount);
    byteCount += bytes.length;
  }
  return fileBytes.slice(0, byteCount);
}

async function fetchChunk(
  database: RemoteDatabase,
  remoteKey: string,
  index: number,
): Promise<Pick<MediaChunk, 'chunkCount' | 'bytes'>> {
  const path = getMediaChunkPath(remoteKey, index);
  const fields = await withTimeout(
    database.getDocument(path),
    CHUNK_TIMEOUT_MS,
  );
  if (fields === null) {
    throw new Error(`Chunk ${path} does not exist`);
  }
  return v.parse(chunkContentSchema, fields);
}
