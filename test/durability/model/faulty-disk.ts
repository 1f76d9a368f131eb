import { StorageError } from '../../../src/core/errors';
import { FakeFileSystem } from '../../fakes/fake-file-system';
import { FakeStorage } from '../../fakes/fake-storage';

/** `slow`: one call finishes per step of the schedule, so other events occur during a call. */
type DiskMode = 'working' | 'slow' | 'full';

/** AsyncStorage does not list its keys in the order of their insertion. */
class UnorderedStorage extends FakeStorage {
  async getAllKeys() {
    return [...this.textByKey.keys()].reverse();
  }
}

/** The phone's key-value storage and files. They outlive the app's process. */
export class FaultyDisk {
  readonly files = new FakeFileSystem();
  readonly storage = new UnorderedStorage();
  /** How many calls succeed before one fails. */
  callCountUntilError = Infinity;
  private isSlow = false;
  private readonly waitingCalls: (() => void)[] = [];

  setMode(mode: DiskMode) {
    this.files.isFull = mode === 'full';
    this.storage.isFull = mode === 'full';
    this.isSlow = mode === 'slow';
    if (!this.isSlow) {
      this.waitingCalls.splice(0).forEach(resume => resume());
    }
  }

  /** Resolves when a call may proceed, and rejects if the call is to fail. */
  async admitCall() {
    if (this.isSlow) {
      await new Promise<void>(resolve => this.waitingCalls.push(resolve));
    }
    this.callCountUntilError -= 1;
    if (this.callCountUntilError === -1) {
      throw new StorageError('A storage call', 'EIO');
    }
  }

  resumeNextCall() {
    this.waitingCalls.shift()?.();
  }

  clearFaults() {
    this.callCountUntilError = Infinity;
    this.setMode('working');
  }
}
