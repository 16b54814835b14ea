const {TestEnvironment} = require('jest-environment-node');

/** Gives tests `setDeviceZone`. Their own `process.env` is a copy that Node ignores. */
module.exports = class extends TestEnvironment {
  ownZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setDeviceZone = zone => void (process.env.TZ = zone);
  }

  handleTestEvent({name}) {
    if (name === 'test_done') {
      process.env.TZ = this.ownZone;
    }
  }
};
