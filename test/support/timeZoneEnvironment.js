const ReactNativeEnvironment = require(
  require('@react-native/jest-preset').testEnvironment,
);

/** Adds `setTimeZone`, since a test's own `process.env` is a copy that the clock ignores. */
module.exports = class extends ReactNativeEnvironment {
  originalZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setTimeZone = zone => {
      process.env.TZ = zone;
    };
  }

  async teardown() {
    process.env.TZ = this.originalZone;
    await super.teardown();
  }
};
