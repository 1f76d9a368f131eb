/**
 * Returns the revision for a new value of a mutable field group.
 * The clock term lets a reinstalled app, which knows no revision, overwrite older values.
 */
export function getNextRevision(currentRevision: number, now: Date): number {
  return Math.max(currentRevision + 1, now.getTime());
}
