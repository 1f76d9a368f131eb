/** The server adds 1 when it lapses availability, and a choice made offline meanwhile must still win. */
const REVISION_STEP = 2;

/**
 * Returns the revision for a new value of a mutable field group.
 * The clock term lets a reinstalled app, which knows no revision, overwrite older values.
 */
export function getNextRevision(currentRevision: number, now: Date): number {
  return Math.max(currentRevision + REVISION_STEP, now.getTime());
}
