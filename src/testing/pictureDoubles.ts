import {File, Paths} from 'expo-file-system';
import {strFromU8, strToU8} from 'fflate';
import {randomUUID} from 'node:crypto';
import {Platform} from 'react-native';

import {coded, installExpoModule} from './expoModule';

const ENDINGS = {jpeg: [0xff, 0xd9], png: [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82]};

/** In place of pixels, a picture's file holds its description as JSON, and then its format's last bytes. */
export function cachePicture(picture, {cutShort = false} = {}) {
  const file = new File(Paths.cache, `${randomUUID()}.${picture.format}`);
  const bytes = Uint8Array.of(
    ...strToU8(JSON.stringify(picture)),
    ...(ENDINGS[picture.format] ?? []),
  );
  file.write(cutShort ? bytes.slice(0, 10) : bytes);
  return file.uri;
}

export const pictureIn = bytes =>
  JSON.parse(strFromU8(bytes.slice(0, bytes.lastIndexOf(0x7d) + 1)));

/** The native half of expo-image-picker, written from ImagePickerModule.swift and .kt. */
export function installImagePickerDouble() {
  const defaults = {
    /** What the maker takes or chooses. Null cancels. */
    picture: null,
    allowsCamera: true,
    /** Android 9 and older ask for this as the camera opens. */
    allowsStorage: true,
    cameraAsked: false,
    /** Taken while Android had destroyed the activity. */
    pending: null,
  };
  const picker = {...defaults, reset: () => Object.assign(picker, defaults)};

  // At the default quality the file is copied as it is: a HEIC stays one, and keeps its location.
  const resultOf = picture =>
    picture
      ? {canceled: false, assets: [{type: 'image', uri: cachePicture(picture)}]}
      : {canceled: true, assets: null};

  async function launch({mediaTypes}) {
    if (!Array.isArray(mediaTypes)) throw coded('ERR_ARGUMENT_CAST');
    return resultOf(picker.picture);
  }

  async function takePending() {
    const {pending} = picker;
    picker.pending = null;
    return pending && resultOf(pending);
  }

  installExpoModule('ExponentImagePicker', {
    async requestCameraPermissionsAsync() {
      picker.cameraAsked = true;
      const granted = picker.allowsCamera;
      return {granted, status: granted ? 'granted' : 'denied', canAskAgain: granted};
    },
    async launchCameraAsync(options) {
      if (Platform.OS === 'ios' && !(picker.cameraAsked && picker.allowsCamera))
        throw coded('ERR_MISSING_CAMERA_PERMISSION');
      if (Platform.OS === 'android' && !(picker.allowsCamera && picker.allowsStorage))
        throw coded('ERR_USER_REJECTED_PERMISSIONS');
      return launch(options);
    },
    launchImageLibraryAsync: launch,
    get getPendingResultAsync() {
      return Platform.OS === 'android' ? takePending : undefined;
    },
  });
  return picker;
}

/** As ResizeTransformer.kt does it: it enlarges too, and distorts when given both sides. */
function resized(size, {width, height}) {
  const ratio = size.width / size.height;
  return {
    ...size,
    width: width ?? Math.trunc(height * ratio),
    height: height ?? Math.trunc(width / ratio),
  };
}

/** Loading turns the pixels upright, and leaves all else behind. */
function load(uri) {
  const {width, height, sideways, ground} = pictureIn(new File(uri).bytesSync());
  if (!width) throw coded('ERR_IMAGE_LOADING_FAILED');
  return sideways ? {width: height, height: width, ground} : {width, height, ground};
}

/** The native half of expo-image-manipulator, written from ImageManipulatorModule.swift and .kt. */
export function installImageManipulatorDouble() {
  /** Each holds a whole bitmap until it is released. */
  const manipulator = {unreleased: new Set(), diskFull: false};

  function sharedObject(fields, methods) {
    const object = {...fields, release: () => manipulator.unreleased.delete(object)};
    for (const [name, method] of Object.entries(methods)) {
      object[name] = (...args) => {
        if (!manipulator.unreleased.has(object)) throw coded('ERR_USING_RELEASED_SHARED_OBJECT');
        return method(...args);
      };
    }
    manipulator.unreleased.add(object);
    return object;
  }

  const imageOf = size =>
    sharedObject(size, {
      async saveAsync({format = 'jpeg', compress = 1} = {}) {
        const android = Platform.OS === 'android';
        // Android's half does not look at what `Bitmap.compress` returns.
        const cutShort = manipulator.diskFull;
        if (cutShort && !android)
          throw coded('ERR_IMAGE_WRITE_FAILED', 'The volume is out of space.');
        const flattened = size.ground === 'clear' && format === 'jpeg';
        const ground = flattened ? (android ? 'black' : 'white') : size.ground;
        const uri = cachePicture({...size, ground, format, compress}, {cutShort});
        return {uri, width: size.width, height: size.height};
      },
    });

  installExpoModule('ExpoImageManipulator', {
    manipulate(uri) {
      const steps = [];
      const context = sharedObject(
        {},
        {
          resize(step) {
            steps.push(step);
            return context;
          },
          renderAsync: async () => imageOf(steps.reduce(resized, load(uri))),
        },
      );
      return context;
    },
  });
  return manipulator;
}
