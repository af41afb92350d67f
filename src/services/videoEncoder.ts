export interface VideoFormat {
  width: number;
  height: number;
  fps: number;
  bitsPerSecond: number;
}

export interface VideoWriter {
  /** Takes RGBA rows from the top. Resolves once there is room for another frame. */
  addFrame(pixels: Uint8Array): Promise<void>;
  /** Resolves with the file's URI. */
  finish(): Promise<string>;
  /** Leaves no file behind. */
  cancel(): Promise<void>;
}

/** Writes one H.264 MP4 at a time to the cache. */
export interface VideoEncoder {
  begin(name: string, format: VideoFormat): Promise<VideoWriter>;
}
