export function getMediaDirectory(driverId: string): string {
  return `media/${driverId}`;
}

/** Returns the `FileSystem` path of a photo, scan or signature. */
export function getMediaPath(driverId: string, remoteKey: string): string {
  return `${getMediaDirectory(driverId)}/${remoteKey}`;
}
