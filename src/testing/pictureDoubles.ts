import {File, Paths} from 'expo-file-system';
import {randomUUID} from 'node:crypto';
import {Platform} from 'react-native';

import {coded, installExpoModule} from './expoModule';

/** In place of pixels, a picture's file holds its description as JSON. */
function cachePicture(picture) {
  const file = new File(Paths.cache, `${randomUUID()}.${picture.format}`);
  file.write(JSON.stringify(picture));
  return file.uri;
}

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
  return {width: width ?? Math.trunc(height * ratio), height: height ?? Math.trunc(width / ratio)};
}

/** Loading turns the pixels upright, and leaves all else behind. */
function load(uri) {
  const {width, height, sideways} = JSON.parse(new File(uri).textSync());
  if (!width) throw coded('ERR_IMAGE_LOADING_FAILED');
  return sideways ? {width: height, height: width} : {width, height};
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
        if (manipulator.diskFull) throw coded('ERR_UNEXPECTED', 'ENOSPC (No space left on device)');
        return {...size, uri: cachePicture({...size, format, compress})};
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
