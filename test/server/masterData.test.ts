import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { assertHas } from "../support/assertHas";
import { newId, ownBackend } from "../support/backend";
import { makeCompany, type Company } from "../support/company";
import { countOutcomes, times } from "../support/races";

const backend = ownBackend();
let company: Company;

before(async () => {
  company = await makeCompany(backend);
});
after(backend.wipe);

test("only an admin keeps people and master data", async () => {
  const everythingElse = await company.addPerson("Esha", ["requester", "hod", "buyer", "finance"]);
  const own = await backend.read("users", everythingElse.id);
  const attempts = [
    ["setUpUser", { id: own.id, version: own.version, fields: { ...own, roles: ["admin"] } }],
    ["setUpUser", { fields: { ...own, email: "friend@example.com" } }],
    ["saveDepartment", { fields: { name: "Mine", hodUserId: own.id, active: true } }],
    ["saveCostCentre", { fields: { ...company.costCentre, code: "MINE" } }],
    ["saveLocation", { fields: company.location }],
  ] as const;

  await backend.assertUnchangedBy(async () => {
    for (const [name, input] of attempts) {
      await assert.rejects(backend.call(name, own, { id: newId(), version: 0, ...input }), { reason: "not-allowed" });
    }
  });
  await assert.rejects(backend.auth.getUserByEmail("friend@example.com"), { code: "auth/user-not-found" });
});

test("adding, editing, deactivating and reactivating are each audited, and a save with no change is not", async () => {
  const items = [
    ["departments", "name", await company.addDepartment("Legal")],
    ["costCentres", "code", await company.addCostCentre("LEG", company.department.id)],
    ["deliveryLocations", "label", await company.addLocation("Annexe")],
    ["users", "displayName", await company.addPerson("Uma", ["requester"])],
  ] as const;

  for (const [collection, field, item] of items) {
    for (const changed of [{ [field]: "Renamed" }, {}, { active: false }, { active: true }]) {
      await company.change(collection, item, changed);
    }
    const events = await backend.timeline(item);
    assert.deepEqual(
      events.map(({ seq, action }) => `${seq} ${action}`),
      ["1 create", "2 edit", "3 deactivate", "4 reactivate"],
    );
    assertHas(events[1], {
      entityType: collection === "users" ? "user" : "master",
      actorId: company.admin.id,
      actorRole: "admin",
      changes: [{ type: "field", field, from: item[field], to: "Renamed" }],
    });
  }
});

test("a save from an old version is refused", async () => {
  const location = await company.addLocation("Gate");
  await company.change("deliveryLocations", location, { label: "North gate" });

  const stale = { id: location.id, version: 1, fields: location };
  await assert.rejects(backend.call("saveLocation", company.admin, stale), { reason: "changed" });
});

test("department names and cost centre codes are unique, whatever their letter case", async () => {
  const { department, parentDepartment, change } = company;
  const shouted = { name: department.name.toUpperCase() };

  await assert.rejects(company.addDepartment(" engineering "), { reason: "name-taken" });
  await assert.rejects(change("departments", parentDepartment, shouted), { reason: "name-taken" });
  await assert.rejects(company.addCostCentre("eng", parentDepartment.id), { reason: "code-taken" });
  await change("departments", department, shouted);
  assertHas(await backend.read("departments", department.id), shouted);
});

test("renaming a department releases its name", async () => {
  await company.change("departments", await company.addDepartment("R&D / Labs"), { name: "Research" });

  const { id, name } = await company.addDepartment("R&D / Labs");

  assertHas(await backend.read("departments", id), { name });
});

test("of two simultaneous uses of a name or a code, one succeeds", async () => {
  const calls = [
    ...times(2, () => company.addDepartment("Stores")),
    ...times(2, () => company.addCostCentre("STO", company.department.id)),
  ];

  assert.deepEqual(await countOutcomes(calls), {
    done: 2,
    "A department with this name already exists": 1,
    "A cost centre with this code already exists": 1,
  });
});

test("a department cannot be put under itself, directly or through others", async () => {
  const { department, parentDepartment } = company;
  const team = await company.addDepartment("Test lab", { parentDepartmentId: department.id });

  for (const { id } of [parentDepartment, department, team]) {
    const move = company.change("departments", parentDepartment, { parentDepartmentId: id });
    await assert.rejects(move, { reason: "parent-cycle" });
  }
});

test("two departments cannot be put under each other at the same moment", async () => {
  const [east, west] = [await company.addDepartment("East"), await company.addDepartment("West")];
  const calls = [
    company.change("departments", east, { parentDepartmentId: west.id }),
    company.change("departments", west, { parentDepartmentId: east.id }),
  ];

  assert.deepEqual(await countOutcomes(calls), { done: 1, "A department cannot be under itself": 1 });
});

test("naming an HOD grants the role, and the headship moves from one person to the next", async () => {
  const [first, second] = [await company.addPerson("Hari", ["buyer"]), await company.addPerson("Jaya", [])];
  const sales = await company.addDepartment("Sales", { hodUserId: first.id });
  const support = await company.addDepartment("Support", { hodUserId: first.id });
  assertHas(await backend.read("users", first.id), { headedDepartmentIds: [sales.id, support.id] });
  assertHas((await backend.auth.getUser(first.id)).customClaims, { roles: ["hod", "buyer"] });

  await company.change("departments", sales, { hodUserId: second.id });
  assertHas(await backend.read("users", first.id), { headedDepartmentIds: [support.id] });
  assertHas(await backend.read("users", second.id), { headedDepartmentIds: [sales.id], roles: ["hod"] });
});

test("nothing can refer to what does not exist, and a deactivated person cannot become an HOD", async () => {
  const gone = await company.addPerson("Gita", ["hod"]);
  await company.change("users", gone, { active: false });

  await backend.assertUnchangedBy(async () => {
    await assert.rejects(company.addDepartment("Audit", { hodUserId: gone.id }), { reason: "user-inactive" });
    await assert.rejects(company.addDepartment("Audit", { hodUserId: newId() }), { reason: "invalid" });
    await assert.rejects(company.addDepartment("Audit", { parentDepartmentId: newId() }), { reason: "invalid" });
    await assert.rejects(company.addCostCentre("AUD", newId()), { reason: "invalid" });
    await assert.rejects(company.addPerson("Arun", ["requester"], newId()), { reason: "invalid" });
  });
});

test("renaming a department does not restore the HOD role of a head who has lost it", async () => {
  const { change, hod, department, tag } = await makeCompany(backend);
  await change("users", hod, { roles: ["requester"] });

  await change("departments", department, { name: `Research ${tag}` });

  assertHas(await backend.read("users", hod.id), { roles: ["requester"] });
});

test("a save that does not increment the admin lock writes nothing", async () => {
  const { change, hod, department } = await makeCompany(backend);
  await change("users", hod, { roles: ["requester"] });

  await backend.assertUnchangedBy(() => change("departments", department, {}));
});

test("a new location cannot take a label that differs only in letter case", async () => {
  await assert.rejects(company.addLocation("PUNE OFFICE"), { reason: "label-taken" });
});

test("a location cannot be renamed to another's label", async () => {
  const renaming = company.change("deliveryLocations", await company.addLocation("Depot"), {
    label: company.location.label,
  });

  await assert.rejects(renaming, { reason: "label-taken" });
});

test("of two simultaneous uses of a location label, one succeeds", async () => {
  const outcomes = await countOutcomes(times(2, () => company.addLocation("Warehouse")));

  assert.deepEqual(outcomes, { done: 1, "A delivery location with this label already exists": 1 });
});

/** Two locations with one label, which release 1.0.0 allowed. */
async function addDuplicateLocations(label: string) {
  const first = await company.addLocation(label);
  const second = { ...first, id: newId() };
  const snapshot = await backend.db.doc(`deliveryLocations/${first.id}`).get();
  await backend.db.doc(`deliveryLocations/${second.id}`).set({ ...snapshot.data(), id: second.id });
  return [first, second];
}

test("locations that already share a label can both be edited", async () => {
  for (const location of await addDuplicateLocations("Plant")) {
    assertHas(await company.change("deliveryLocations", location, { addressText: "Gate 4" }), { version: 2 });
  }
});

test("a shared label stays taken after one of its locations is renamed", async () => {
  const [first] = await addDuplicateLocations("Yard");

  await company.change("deliveryLocations", first, { label: "North yard" });

  await assert.rejects(company.addLocation("Yard"), { reason: "label-taken" });
});
