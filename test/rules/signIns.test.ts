import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { doc, getDocFromServer } from "firebase/firestore";
import type { User } from "../../domain/model";
import { ownBackend } from "../support/backend";
import { makeAdministration } from "../support/company";
import { createClients, isAllowed, type Clients } from "./clients";

const backend = ownBackend();
let clients: Clients;
let user: User;

before(async () => {
  clients = await createClients(backend);
  const { addPerson, change } = await makeAdministration(backend);
  const { id } = await change("users", await addPerson("Farah", ["finance"]), { email: "right@example.com" });
  user = await backend.read("users", id);
});
after(() => Promise.all([clients.close(), backend.wipe()]));

for (const [offsetSeconds, expected] of [
  [-1, false],
  [0, true],
] as const) {
  test(`a token with the new address, signed in ${offsetSeconds} s from its change, is ${expected ? "allowed" : "denied"}`, async () => {
    const authTime = Math.floor(user.emailChangedAt / 1000) + offsetSeconds;
    const db = clients.withClaims(user.id, { roles: user.roles, email: user.email, auth_time: authTime });

    assert.equal(await isAllowed(getDocFromServer(doc(db, "users", user.id))), expected);
  });
}
