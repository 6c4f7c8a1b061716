import assert from "node:assert/strict";
import { before, test } from "node:test";
import { LOOPBACK, ports } from "../../dev/emulatorSettings";
import { assertHas } from "../support/assertHas";
import { callOverHttp, connect, getIdToken, newId, PASSWORD } from "../support/backend";
import { makeCompany, newTag, type Company } from "../support/company";

const NEW_PASSWORD = "Chosen by the right person";

const backend = connect();
let company: Company;

before(async () => {
  company = await makeCompany(backend);
});

const createEmail = () => `${newTag().toLowerCase()}@example.com`;

/** The HTTP status of reading `path` under the security rules with a real ID token. */
async function getReadStatus(token: string, path: string) {
  const root = `http://${LOOPBACK}:${ports.firestore}/v1/projects/${backend.projectId}/databases/(default)/documents`;
  return (await fetch(`${root}/${path}`, { headers: { Authorization: `Bearer ${token}` } })).status;
}

const callWithToken = (token: string) =>
  callOverHttp("previewApprover", token, { departmentId: company.department.id });

/** Adds a finance user, signs in under the mistyped address, and then corrects the address. */
async function correctMistypedAddress() {
  const user = await company.addPerson(newTag(), ["finance"]);
  const oldToken = await getIdToken(user);
  const email = createEmail();
  await company.change("users", user, { email });
  return { id: user.id, email, oldToken };
}

test("after a change of address, an old token reads nobody's data", async () => {
  const { oldToken } = await correctMistypedAddress();

  assert.equal(await getReadStatus(oldToken, `users/${company.requester.id}`), 403);
});

test("after a change of address, an old token cannot read its own user document", async () => {
  const { id, oldToken } = await correctMistypedAddress();

  assert.equal(await getReadStatus(oldToken, `users/${id}`), 403);
});

test("after a change of address, callables refuse an old token", async () => {
  const { oldToken } = await correctMistypedAddress();

  await assert.rejects(callWithToken(oldToken), { reason: "no-access" });
});

test("after a change of address, the old password does not open the new address", async () => {
  const { email } = await correctMistypedAddress();

  await assert.rejects(getIdToken({ email }), /INVALID_PASSWORD/);
});

test("the owner of the new address has access once they set a password", async () => {
  const { id, email } = await correctMistypedAddress();
  await backend.auth.updateUser(id, { password: NEW_PASSWORD });

  const token = await getIdToken({ email }, NEW_PASSWORD);

  assert.equal(await getReadStatus(token, `users/${company.requester.id}`), 200);
  assertHas((await callWithToken(token)).approver, { id: company.hod.id });
});

test("a later edit keeps the password that was set after a change of address", async () => {
  const { id, email } = await correctMistypedAddress();
  await backend.auth.updateUser(id, { password: NEW_PASSWORD });

  await company.change("users", { id }, { displayName: "Farah Khan" });

  assert.equal(await getReadStatus(await getIdToken({ email }, NEW_PASSWORD), `users/${id}`), 200);
});

/** An account that was created through Auth's public sign-up, and so has no user document. */
async function signUp() {
  const email = createEmail();
  await backend.auth.createUser({ email, password: PASSWORD });
  return { email, token: await getIdToken({ email }) };
}

function addUser(email: string) {
  const fields = { email, displayName: "Priya Nair", roles: ["requester"], active: true };
  return backend.call("setUpUser", company.admin, { id: newId(), version: 0, fields });
}

test("the token of a pre-registered address cannot read the profile of the user who is added under it", async () => {
  const { email, token } = await signUp();

  const { id } = await addUser(email);

  assert.equal(await getReadStatus(token, `users/${id}`), 403);
});

test("the password of a pre-registered address does not open the user who is added under it", async () => {
  const { email } = await signUp();

  await addUser(email);

  await assert.rejects(getIdToken({ email }), /INVALID_PASSWORD/);
});

test("callables refuse the token of a pre-registered address", async () => {
  const { email, token } = await signUp();

  await addUser(email);

  await assert.rejects(callWithToken(token), { reason: "no-access" });
});

test("a user's address can be changed to a pre-registered one", async () => {
  const { email } = await signUp();
  const user = await company.addPerson(newTag(), ["buyer"]);

  await company.change("users", user, { email });

  assertHas(await backend.auth.getUserByEmail(email), { uid: user.id });
});
