const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

module.exports = class extends ReactNativeEnvironment {
  timeouts = [];

  async setup() {
    await super.setup();
    // Jest gives tests a copy of `process.env`, so only the environment can change the time zone.
    this.global.setProcessZone = zone => (process.env.TZ = zone);
    this.global.setProcessZone('Europe/Berlin');
    // Toasts and the query cache leave timers behind, which would outlive the test file.
    this.global.setTimeout = (...args) => {
      this.timeouts.push(setTimeout(...args));
      return this.timeouts.at(-1);
    };
  }

  async teardown() {
    this.timeouts.forEach(clearTimeout);
    await super.teardown();
  }
};
