const { testEnvironment } = require("jest-expo/jest-preset");
const tsx = require("tsx/cjs/api");
const { fetchWithoutKeepAlive, removeListeners, unrefOpenSockets, XMLHttpRequest } = require("./network");

const ReactNativeEnvironment = require(testEnvironment);

/** React Native's Jest environment, with a working network and access to the server's test data. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  timers = [];

  async setup() {
    await super.setup();

    // Loaded outside Jest's sandbox, where firebase-admin would resolve to React Native builds of its dependencies.
    const { connect, PASSWORD } = tsx.require("../../support/backend.ts", module.filename);
    const { makeAdministration } = tsx.require("../../support/company.ts", module.filename);
    const { recordSteps } = tsx.require("../../support/records.ts", module.filename);
    const company = JSON.parse(process.env.MOHAR_TEST_COMPANY);
    this.global.backend = connect();
    this.global.company = { ...company, ...recordSteps(this.global.backend, company) };
    this.global.createAdministration = () => makeAdministration(this.global.backend);
    this.global.PASSWORD = PASSWORD;

    this.global.fetch = fetchWithoutKeepAlive;
    this.global.XMLHttpRequest = XMLHttpRequest;
    this.global.removeFirestoreListeners = removeListeners;
    this.global.setTimeout = (...parameters) => {
      const timer = setTimeout(...parameters);
      this.timers.push(timer);
      return timer;
    };
  }

  async teardown() {
    // Pending timers, such as react-query's 24-hour garbage collection, would keep the process alive.
    this.timers.forEach(clearTimeout);
    unrefOpenSockets();
    await super.teardown();
  }
};
