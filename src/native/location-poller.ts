import { SECOND_MS } from '../domain/duration';
import { FIX_INTERVAL_MS } from '../domain/location-fix';

const CHECK_INTERVAL_MS = 5 * SECOND_MS;

/** Calls `requestFix` every `FIX_INTERVAL_MS`, for iOS, which has no interval setting. */
export class LocationPoller {
  private timer: ReturnType<typeof setInterval> | null = null;
  private lastPollTimeMs = 0;

  /** `requestFix` must not reject. */
  constructor(private readonly requestFix: () => Promise<void>) {}

  startPolling(): void {
    this.lastPollTimeMs = 0;
    this.timer ??= setInterval(() => void this.pollIfDue(), CHECK_INTERVAL_MS);
    void this.pollIfDue();
  }

  stopPolling(): void {
    if (this.timer !== null) {
      clearInterval(this.timer);
    }
    this.timer = null;
  }

  async pollIfDue(): Promise<void> {
    // The absolute value covers a clock that has been set back.
    const elapsedMs = Math.abs(Date.now() - this.lastPollTimeMs);
    if (this.timer === null || elapsedMs < FIX_INTERVAL_MS) {
      return;
    }
    // The request raises a location event, which calls this method again.
    this.lastPollTimeMs = Date.now();
    await this.requestFix();
    // A slow request must not shorten the gap to the next fix.
    this.lastPollTimeMs = Date.now();
  }
}
