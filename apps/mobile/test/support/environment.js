const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Keeps a reference to Node's fetch, which jest-expo replaces with a stub. */
module.exports = class Environment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeFetch = fetch;
  }
};
