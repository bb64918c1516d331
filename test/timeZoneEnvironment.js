const { TestEnvironment } = require('jest-environment-node');

const DEFAULT_TIME_ZONE = 'America/New_York';

/**
 * Starts every test in New York and provides `setTimeZone(name)`. Test code sees only a copy of
 * `process.env`, so the assignment that Node reacts to has to happen here.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    process.env.TZ = DEFAULT_TIME_ZONE;
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') process.env.TZ = DEFAULT_TIME_ZONE;
  }
};
