export interface Camera {
  /** The URI of a JPEG copy, at most 1,600 pixels a side, with no metadata. Null if cancelled. */
  choosePhoto(from: 'camera' | 'library'): Promise<string | null>;
}
