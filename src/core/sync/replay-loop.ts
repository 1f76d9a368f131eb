import { MINUTE_MS, SECOND_MS } from '../../domain/duration';
import { StorageError } from '../errors';

const MIN_BACKOFF_MS = 2 * SECOND_MS;
const MAX_BACKOFF_MS = MINUTE_MS;

export type StepResult =
  | { status: 'progressed' }
  | { status: 'empty' }
  | { status: 'waiting'; delayMs: number };

/**
 * Repeats one queue's step, one at a time, until the queue is empty or the step rejects.
 * Only the backoff uses a timer, so replay finishes while Android has paused timers.
 */
export class ReplayLoop {
  /** Why the last step rejected, or null if it did not. */
  failure: 'network' | 'storage' | null = null;

  private activeRun: Promise<void> | null = null;
  private isRunRequested = false;
  private isStopped = false;
  private failureCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly runStep: () => Promise<StepResult>,
    private readonly onFailureChange: () => void,
  ) {}

  /** Resolves when nothing more can be sent for now. Never rejects. */
  run(): Promise<void> {
    this.isRunRequested = true;
    this.activeRun ??= this.runWhileRequested();
    return this.activeRun;
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
  }

  private async runWhileRequested(): Promise<void> {
    // A request made during a failing step, such as a reconnection, gets its own attempt.
    while (this.isRunRequested) {
      this.isRunRequested = false;
      clearTimeout(this.timer);
      const delayMs = await this.drainQueue();
      if (delayMs !== null && !this.isStopped) {
        this.timer = setTimeout(() => void this.run(), delayMs);
      }
    }
    this.activeRun = null;
  }

  /** Returns the delay before the next attempt, or null if none is needed. */
  private async drainQueue(): Promise<number | null> {
    try {
      while (!this.isStopped) {
        const result = await this.runStep();
        this.setFailure(null);
        if (result.status !== 'progressed') {
          return result.status === 'waiting' ? result.delayMs : null;
        }
      }
      return null;
    } catch (error) {
      // Network, storage and account errors all leave the entries queued.
      this.setFailure(error instanceof StorageError ? 'storage' : 'network');
      return Math.min(
        MIN_BACKOFF_MS * 2 ** (this.failureCount - 1),
        MAX_BACKOFF_MS,
      );
    }
  }

  private setFailure(failure: ReplayLoop['failure']): void {
    this.failureCount = failure === null ? 0 : this.failureCount + 1;
    if (this.failure !== failure) {
      this.failure = failure;
      this.onFailureChange();
    }
  }
}
