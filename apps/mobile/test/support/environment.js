const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

module.exports = class Environment extends ReactNativeEnvironment {
  timers = [];

  async setup() {
    await super.setup();
    // jest-expo replaces the global fetch with a stub.
    this.global.nodeFetch = fetch;
    this.global.setTimeout = (...parameters) => {
      this.timers.push(setTimeout(...parameters));
      return this.timers.at(-1);
    };
  }

  /** Ends the app's timers (toasts, request timeouts, cache writes), as the end of its process would. */
  async teardown() {
    this.timers.forEach(clearTimeout);
    await super.teardown();
  }
};
