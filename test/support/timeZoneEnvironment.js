const ReactNativeEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

const setTimeZone = (timeZone) => {
  process.env.TZ = timeZone;
};

/**
 * Adds `globalThis.setTimeZone(name)`, which lasts until the end of the test. A test cannot set
 * TZ itself, because Jest gives it a copy of process.env.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setTimeZone = setTimeZone;
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') {
      setTimeZone(this.initialTimeZone);
    }
  }
};
