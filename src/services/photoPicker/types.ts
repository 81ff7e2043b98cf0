export type PhotoSource = 'camera' | 'library';

export type PickResult = {status: 'picked'; uri: string} | {status: 'cancelled' | 'denied'};

export const PHOTO_LONG_EDGE = 2048;

export interface PhotoPicker {
  pick(source: PhotoSource): Promise<PickResult>;
  /** The picture that was taken while Android had ended the app, if any. Answers once. */
  recover(): Promise<string | null>;
  /** A temporary upright JPEG of the picture, within `PHOTO_LONG_EDGE` and without metadata. */
  toJpeg(uri: string): Promise<string>;
}
