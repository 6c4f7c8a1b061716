import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { afterEach, test } from "node:test";
import { promisify } from "node:util";
import { WriteBatch } from "firebase-admin/firestore";
import { resyncChangedUsers } from "../../functions/src/admin/syncUser";
import { makeAdmin } from "../../functions/src/admin/users";
import { assertHas } from "../support/assertHas";
import { newId, ownBackend } from "../support/backend";
import { makeAdministration, type Member } from "../support/company";
import { countOutcomes, times } from "../support/races";

const LAST_ADMIN = "The last active admin cannot be removed";
const EMAIL_TAKEN = "Someone already has this e-mail address";
const BUYER = { email: "buyer@example.com", displayName: "Imran Shaikh", roles: ["buyer"], active: true };

const backend = ownBackend();
const { auth } = backend;
afterEach(backend.wipe);

const adding = (fields: object) => ({ id: newId(), version: 0, opId: newId(), fields });
const claimsOf = async ({ id }: { id: string }) => (await auth.getUser(id)).customClaims;
const outage = () => Promise.reject(new Error("Outage"));
const ONCE = { times: 1 };

async function editing({ id }: Member, changed: object) {
  const stored = await backend.read("users", id);
  return { id, version: stored.version, opId: newId(), fields: { ...stored, ...changed } };
}

test("a new person gets an account whose claims follow their roles and department", async () => {
  const { admin, addDepartment, change } = await makeAdministration(backend);
  const person = await backend.call("setUpUser", admin, adding({ ...BUYER, email: " Buyer@Example.COM " }));
  assertHas(await auth.getUser(person.id), { email: BUYER.email, displayName: BUYER.displayName });
  assert.deepEqual(await claimsOf(person), { roles: ["buyer"], departmentId: null });

  const { id: departmentId } = await addDepartment("Accounts");
  await change("users", person, { roles: ["finance", "requester"], departmentId });
  assert.deepEqual(await claimsOf(person), { roles: ["requester", "finance"], departmentId });
});

test("deactivation disables the account and revokes its tokens; a change of role does neither", async (t) => {
  const { addPerson, change } = await makeAdministration(backend);
  const person = await addPerson("Imran", ["buyer"]);
  const revoke = t.mock.method(auth, "revokeRefreshTokens");

  await change("users", person, { roles: ["finance"] });
  assert.equal(revoke.mock.callCount(), 0);
  await change("users", person, { active: false });
  assert.deepEqual(revoke.mock.calls[0].arguments, [person.id]);
  assertHas(await auth.getUser(person.id), { disabled: true, customClaims: { roles: [], departmentId: null } });

  await change("users", person, { active: true });
  assertHas(await auth.getUser(person.id), { disabled: false });
  assertHas(await claimsOf(person), { roles: ["finance"] });
});

test("the last active admin can neither lose the role nor be deactivated", async () => {
  const { admin, addPerson, change } = await makeAdministration(backend);
  await change("users", await addPerson("Bala", ["admin"]), { active: false });

  await assert.rejects(change("users", admin, { roles: ["finance"] }), { message: LAST_ADMIN });
  await assert.rejects(change("users", admin, { active: false }), { message: LAST_ADMIN });
});

test("when the last two admins step down at the same moment, one stays", async () => {
  const { admin, addPerson } = await makeAdministration(backend);
  const inputs = [
    await editing(admin, { roles: [] }),
    await editing(await addPerson("Bala", ["admin"]), { active: false }),
  ];
  const calls = inputs.map((input) => backend.call("setUpUser", input, input));

  assert.deepEqual(await countOutcomes(calls), { done: 1, [LAST_ADMIN]: 1 });
});

test("of two simultaneous additions of an address, one succeeds", async () => {
  const { admin } = await makeAdministration(backend);

  const outcomes = await countOutcomes(times(2, () => backend.call("setUpUser", admin, adding(BUYER))));

  assert.deepEqual(outcomes, { done: 1, [EMAIL_TAKEN]: 1 });
});

test("a person cannot be given someone else's address", async () => {
  const { admin, addPerson, change } = await makeAdministration(backend);
  const { email } = await addPerson("Imran", ["buyer"]);

  await assert.rejects(change("users", admin, { email }), { message: EMAIL_TAKEN });
});

test("three taps on adding a person make one account and one event", async () => {
  const { admin } = await makeAdministration(backend);
  const input = adding(BUYER);

  assert.deepEqual(await countOutcomes(times(3, () => backend.call("setUpUser", admin, input))), { done: 3 });
  assert.equal((await backend.timeline(input)).length, 1);
});

test("a failed commit leaves no Auth account", async (t) => {
  const { admin } = await makeAdministration(backend);
  t.mock.method(WriteBatch.prototype, "create", () => assert.fail("Outage"), ONCE);

  await assert.rejects(backend.call("setUpUser", admin, adding(BUYER)), /Outage/);

  await assert.rejects(auth.getUserByEmail(BUYER.email), { code: "auth/user-not-found" });
});

for (const step of ["createUser", "setCustomUserClaims"] as const) {
  test(`if Auth fails at ${step} for a new person, no role is granted until a retry completes it`, async (t) => {
    const { admin } = await makeAdministration(backend);
    const input = adding(BUYER);
    t.mock.method(auth, step, outage, ONCE);

    await assert.rejects(backend.call("setUpUser", admin, input), /Outage/);
    assert.equal((await auth.getUsers([{ uid: input.id }])).users[0]?.customClaims, undefined);

    await backend.call("setUpUser", admin, input);
    assertHas(await claimsOf(input), { roles: ["buyer"] });
    assert.equal((await backend.timeline(input)).length, 1);
  });
}

test("if Auth fails during a deactivation, access has already ended, and a retry disables the account", async (t) => {
  const { admin, addPerson } = await makeAdministration(backend);
  const leaver = await addPerson("Bala", ["admin"]);
  const input = await editing(leaver, { active: false });
  t.mock.method(auth, "updateUser", outage, ONCE);

  await assert.rejects(backend.call("setUpUser", admin, input), /Outage/);
  await assert.rejects(backend.call("setUpUser", leaver, adding(BUYER)), { reason: "no-access" });

  await backend.call("setUpUser", admin, input);
  assertHas(await auth.getUser(leaver.id), { disabled: true });
});

test("the hourly job creates an account that a call failed to create after its commit", async (t) => {
  const { admin } = await makeAdministration(backend);
  const input = adding(BUYER);
  t.mock.method(auth, "createUser", outage, ONCE);
  await assert.rejects(backend.call("setUpUser", admin, input), /Outage/);

  await resyncChangedUsers(backend.context());

  assertHas(await claimsOf(input), { roles: ["buyer"] });
});

test("if Auth fails during a change of address, nobody else can be given it before the retry", async (t) => {
  const { admin, addPerson, change } = await makeAdministration(backend);
  const input = await editing(await addPerson("Imran", ["buyer"]), { email: BUYER.email });
  t.mock.method(auth, "updateUser", outage, ONCE);
  await assert.rejects(backend.call("setUpUser", admin, input), /Outage/);

  await assert.rejects(backend.call("setUpUser", admin, adding(BUYER)), { message: EMAIL_TAKEN });
  await assert.rejects(change("users", admin, { email: BUYER.email }), { message: EMAIL_TAKEN });
  await backend.call("setUpUser", admin, input);
  assertHas(await auth.getUser(input.id), { email: BUYER.email });
});

test("a person whose account was deleted can still be saved, which gives them a new one", async () => {
  const { addPerson, change } = await makeAdministration(backend);
  const person = await addPerson("Imran", ["buyer"]);
  await auth.deleteUser(person.id);

  await change("users", person, { active: false });
  assertHas(await auth.getUser(person.id), { email: person.email, disabled: true });
});

test("the operator can make a deactivated person an admin, which keeps their name and roles", async () => {
  const { addPerson, change } = await makeAdministration(backend);
  const person = await addPerson("Imran", ["buyer"]);
  await change("users", person, { active: false });

  await makeAdmin(backend.context(), { email: person.email, displayName: "Someone" });
  const { displayName } = person;
  assertHas(await backend.read("users", person.id), { active: true, roles: ["buyer", "admin"], displayName });
  assertHas(await auth.getUser(person.id), { disabled: false });
});

test("someone who moves their own account to the next admin's address is not made an admin", async () => {
  const { addPerson } = await makeAdministration(backend);
  const person = await addPerson("Ravi", ["requester"]);
  await auth.updateUser(person.id, { email: "asha@example.com" });

  const making = makeAdmin(backend.context(), { email: "asha@example.com", displayName: "Asha Rao" });
  await assert.rejects(making, { message: EMAIL_TAKEN });
});

const adminCreate = (...args: string[]) =>
  promisify(execFile)("npm", ["run", "--silent", "admin:create", "--", ...args], {
    env: { ...process.env, GCLOUD_PROJECT: backend.projectId },
  });

test("admin:create makes the first admin of an empty project and prints a link to set the password", async () => {
  const { stdout } = await adminCreate("--email", "Asha@Example.com", "--name", "Asha Rao");
  assert.match(stdout, /mode=resetPassword/);

  const [admin] = await backend.all("users");
  assertHas(admin, { email: "asha@example.com", displayName: "Asha Rao", roles: ["admin"], active: true });
  assertHas(await claimsOf(admin), { roles: ["admin"] });
  assertHas((await backend.timeline(admin))[0], { action: "create", actorRole: "system" });
});

test("admin:create explains a missing name or a bad address, and stores nothing", async () => {
  await Promise.all([
    assert.rejects(adminCreate("--email", "asha@example.com"), { code: 1, stderr: /^Usage/m }),
    assert.rejects(adminCreate("--email", "asha", "--name", "Asha"), { code: 1, stderr: /Enter an e-mail like/ }),
  ]);
  assert.deepEqual(await backend.all("users"), []);
});
