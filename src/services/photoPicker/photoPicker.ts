import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import {PHOTO_LONG_EDGE, type PhotoPicker} from './types';
import {InputError} from '../../utils/errors';

// Older systems ask for further permissions as the picker opens, and reject if those are refused.
const isDenial = (error: unknown): boolean =>
  /PERMISSION/.test(`${(error as {code?: string})?.code}`);

export function createPhotoPicker(): PhotoPicker {
  return {
    async pick(source) {
      if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
        return {status: 'denied'};
      }
      const launch =
        source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
      try {
        const uri = (await launch({mediaTypes: 'images'})).assets?.[0]?.uri;
        return uri ? {status: 'picked', uri} : {status: 'cancelled'};
      } catch (error) {
        if (isDenial(error)) return {status: 'denied'};
        throw error;
      }
    },

    async recover() {
      const result = await ImagePicker.getPendingResultAsync();
      return (result && 'assets' in result && result.assets?.[0]?.uri) || null;
    },

    async toJpeg(uri) {
      const context = ImageManipulator.manipulate(uri);
      let image = await context.renderAsync().catch(() => {
        context.release();
        throw new InputError('That file could not be read as a picture.');
      });
      try {
        if (Math.max(image.width, image.height) > PHOTO_LONG_EDGE) {
          const edge = image.width >= image.height ? 'width' : 'height';
          const resized = await context.resize({[edge]: PHOTO_LONG_EDGE}).renderAsync();
          image.release();
          image = resized;
        }
        return (await image.saveAsync({format: SaveFormat.JPEG, compress: 0.8})).uri;
      } finally {
        image.release();
        context.release();
      }
    },
  };
}
