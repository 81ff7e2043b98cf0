import {SaveFormat, type ImageRef} from 'expo-image-manipulator';

import {JPEG_QUALITY} from './types';

export async function saveJpeg(image: ImageRef): Promise<string> {
  return (await image.saveAsync({format: SaveFormat.JPEG, compress: JPEG_QUALITY})).uri;
}
