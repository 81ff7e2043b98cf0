const core = require('expo-modules-core');

/** Makes `double` the native half of an Expo package. Load the package after this, with `require`. */
export function installExpoModule(name, double) {
  for (const lookUp of ['requireNativeModule', 'requireOptionalNativeModule']) {
    const others = core[lookUp];
    core[lookUp] = wanted => (wanted === name ? double : others(wanted));
  }
}

/** A native exception, as it reaches JavaScript. */
export const coded = (code, message = code) => Object.assign(new Error(message), {code});
