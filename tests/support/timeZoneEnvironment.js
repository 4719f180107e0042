const { TestEnvironment } = require('jest-environment-node');

// A test's `process.env` is a copy, so only its environment can change the time zone of `Date`.
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
