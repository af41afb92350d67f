export const CHOSEN_PHOTO_SIDE = 1600;

export interface Camera {
  /** The URI of a new photo or video, for `PhotoLibrary.save`. Null if cancelled. */
  capture(): Promise<string | null>;
  /** The URI of a JPEG copy, at most 1,600 pixels a side, with no metadata. Null if cancelled. */
  choosePhoto(from: 'camera' | 'library'): Promise<string | null>;
}
