import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { FakeNetwork } from '../../dev/fakes/fake-network';
import { RefusedRequestError } from '../../src/core/errors';
import type { FileSystem } from '../../src/core/interfaces/file-system.interface';
import type {
  MediaFile,
  MediaStore,
} from '../../src/core/interfaces/media-store.interface';
import { createId } from '../../src/core/utils/id.util';

/** Stores uploads in a temporary directory. It can be slow, fail or refuse. */
export class FakeMediaStore implements MediaStore {
  behavior: 'succeed' | 'fail' | 'refuse' = 'succeed';
  delayMs = 0;
  attemptCount = 0;
  readonly uploadedKeys: string[] = [];
  private readonly directory = path.join(
    tmpdir(),
    `milepost-media-${createId()}`,
  );

  constructor(
    private readonly files: FileSystem,
    private readonly network: FakeNetwork,
  ) {}

  upload({ remoteKey, localPath }: MediaFile) {
    return this.network.sendRequest(async () => {
      this.attemptCount += 1;
      if (this.delayMs > 0) {
        await new Promise(resolve => setTimeout(resolve, this.delayMs));
      }
      if (this.behavior === 'fail') {
        throw new Error(`Upload of ${remoteKey} failed`);
      }
      if (this.behavior === 'refuse') {
        throw new RefusedRequestError(`Upload of ${remoteKey} was refused`);
      }
      mkdirSync(this.directory, { recursive: true });
      writeFileSync(
        path.join(this.directory, remoteKey),
        await this.files.readBytes(localPath),
      );
      this.uploadedKeys.push(remoteKey);
      return remoteKey;
    });
  }

  download({ remoteKey, localPath }: MediaFile) {
    return this.network.sendRequest(async () =>
      this.files.writeBytes(localPath, this.readUpload(remoteKey)),
    );
  }

  readUpload(remoteKey: string) {
    return readFileSync(path.join(this.directory, remoteKey));
  }

  removeUploads() {
    rmSync(this.directory, { recursive: true, force: true });
  }
}
