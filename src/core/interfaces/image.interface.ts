/** Four bytes a pixel, in unpadded rows. */
export interface PixelImage {
  width: number;
  height: number;
  pixels: Uint8Array;
  pixelFormat: 'RGBA' | 'BGRA' | 'ARGB' | 'ABGR';
}

/** One brightness byte a pixel, in unpadded rows. */
export interface LumaImage {
  width: number;
  height: number;
  pixels: Uint8Array;
}
