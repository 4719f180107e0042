const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

// The Expo preset replaces fetch with a stub, and the Firebase SDK needs Node's to reach the emulators.
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  constructor(...args) {
    super(...args);
    this.global.nodeFetchGlobals = { fetch, Headers, Request, Response };
  }
};
