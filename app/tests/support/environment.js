const { getIOSPreset } = require("jest-expo/config");

// Jest gives a finished worker half a second, and Node needs longer to free the gigabyte that loading
// the app again and again leaves. An explicit exit skips that. A real leak is still reported, since
// this event comes only once nothing is left running.
process.once("beforeExit", () => process.exit());

module.exports = require(getIOSPreset().testEnvironment);
