const PhoneEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** The phone presets replace these with stubs; the tests talk to a real server, so they get Node's own. */
module.exports = class extends PhoneEnvironment {
  async setup() {
    await super.setup();
    const web = { fetch, Response, FormData, Blob, AbortController };
    this.global.node = { ...web, WebSocket: require('ws'), require };
  }
};
