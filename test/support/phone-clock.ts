/** Moves `Date` by `offsetMs` until the end of the test. Timers stay real, so the emulators' clients keep working. */
export function shiftPhoneClock(offsetMs: number) {
  jest.useFakeTimers({
    now: Date.now() + offsetMs,
    advanceTimers: true,
    doNotFake: [
      'cancelAnimationFrame',
      'clearImmediate',
      'clearInterval',
      'clearTimeout',
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'requestAnimationFrame',
      'setImmediate',
      'setInterval',
      'setTimeout',
    ],
  });
}

afterEach(() => jest.useRealTimers());
