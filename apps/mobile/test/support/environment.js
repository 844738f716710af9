const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Ends the app's timers and requests with the test file, as the end of its process would. */
module.exports = class Environment extends ReactNativeEnvironment {
  timers = [];
  isTornDown = false;

  constructor(config, context) {
    super(config, context);
    // Babel inlines this variable, but only in the files that it transforms.
    this.global.process.env.EXPO_OS = config.projectConfig.haste.defaultPlatform;
    // jest-expo replaces the global fetch with a stub.
    this.global.nodeFetch = (...parameters) =>
      fetch(...parameters).finally(() => (this.isTornDown ? new Promise(() => undefined) : undefined));
    this.global.setTimeout = (...parameters) => {
      this.timers.push(setTimeout(...parameters));
      return this.timers.at(-1);
    };
  }

  async teardown() {
    this.isTornDown = true;
    this.timers.forEach(clearTimeout);
    await super.teardown();
  }
};
