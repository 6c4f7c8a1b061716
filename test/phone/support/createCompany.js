const tsx = require("tsx/cjs/api");

/** Jest's globalSetup: creates one company for the run. Workers inherit it as JSON in an environment variable. */
module.exports = async function createCompany() {
  const { makeCompany } = tsx.require("../../support/company.ts", module.filename);
  const { admin, requester, hod, buyer, department, costCentre, location } = await makeCompany();
  process.env.MOHAR_TEST_COMPANY = JSON.stringify({ admin, requester, hod, buyer, department, costCentre, location });
};
