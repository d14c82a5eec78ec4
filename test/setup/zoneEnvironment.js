const { testEnvironment } = require('@react-native/jest-preset');

const PresetEnvironment = require(testEnvironment);

/** A test sees only a copy of `process.env`. This lends it the real one's time zone. */
module.exports = class ZoneEnvironment extends PresetEnvironment {
  zoneBefore = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = zone => {
      process.env.TZ = zone;
    };
  }

  async teardown() {
    if (this.zoneBefore === undefined) delete process.env.TZ;
    else process.env.TZ = this.zoneBefore;
    await super.teardown();
  }
};
