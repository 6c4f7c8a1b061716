import { randomInt } from "node:crypto";
import type { AdministeredCollection } from "../../domain/lookups/administered";
import type { Role } from "../../domain/model";
import type { Documents } from "../../domain/stored";
import { makeAdmin } from "../../functions/src/admin/users";
import { connect, newId, PASSWORD, type Backend } from "./backend";
import { recordSteps } from "./records";

export interface Member {
  id: string;
  email: string;
  displayName: string;
}

const SAVED_BY = {
  users: "setUpUser",
  departments: "saveDepartment",
  costCentres: "saveCostCentre",
  deliveryLocations: "saveLocation",
} as const;

/** A made-up word such as "Kavomila", which keeps names unique and still readable. */
export function newTag() {
  const oneOf = (letters: string) => letters[randomInt(letters.length)];
  const word = Array.from({ length: 4 }, () => `${oneOf("bdghjklmnprstvy")}${oneOf("aeiou")}`).join("");
  return word[0].toUpperCase() + word.slice(1);
}

const personNamed = (firstName: string, tag: string) => ({
  displayName: `${firstName} ${tag}`,
  email: `${firstName}.${tag}@example.com`.toLowerCase(),
});

/** A new admin, made as the operator's script makes one, and what they can set up. */
export async function makeAdministration(backend: Backend = connect(), now?: number) {
  const tag = newTag();
  const withPassword = async <T extends Member>(member: T) => {
    await backend.auth.updateUser(member.id, { password: PASSWORD });
    return member;
  };
  const first = personNamed("Anita", tag);
  const admin: Member = await withPassword({ ...first, ...(await makeAdmin(backend.context(now), first)) });

  const add = async <Fields extends object>(collection: AdministeredCollection, fields: Fields) => {
    const { id } = await backend.call(SAVED_BY[collection], admin, { id: newId(), version: 0, fields }, now);
    return { id, ...fields };
  };

  return {
    backend,
    tag,
    admin,

    /** The first name must be new to this company. */
    addPerson: async (firstName: string, roles: Role[], departmentId: string | null = null): Promise<Member> =>
      withPassword(await add("users", { ...personNamed(firstName, tag), roles, departmentId, active: true })),

    addDepartment: (name: string, more: { hodUserId?: string | null; parentDepartmentId?: string | null } = {}) =>
      add("departments", { name: `${name} ${tag}`, active: true, ...more }),

    addCostCentre: (code: string, departmentId: string) =>
      add("costCentres", { code: `${code}-${tag.toUpperCase()}`, name: "Tools", departmentId, active: true }),

    addLocation: (label: string) =>
      add("deliveryLocations", { label: `${label} ${tag}`, addressText: "14 Baner Road, Pune 411045", active: true }),

    /** Saves a person or a master item as the admin, with these fields changed. */
    async change<C extends AdministeredCollection>(
      collection: C,
      { id }: { id: string },
      changed: Partial<Documents[C]>,
    ) {
      const stored = await backend.read(collection, id);
      const input = { id, version: stored.version, fields: { ...stored, ...changed } };
      return backend.call(SAVED_BY[collection], admin, input, now);
    },

    async setAway(hod: Member, until: string | null, at = now) {
      const { version } = await backend.read("users", hod.id);
      return backend.call("setAway", hod, { id: hod.id, version, until }, at);
    },
  };
}

/** A department under a parent, with people in every role. It shares no ID, name or address with any other. */
export async function makeCompany(backend: Backend = connect(), now?: number) {
  const administration = await makeAdministration(backend, now);
  const { addPerson, addDepartment, addCostCentre, addLocation, change } = administration;

  const department = await addDepartment("Engineering");
  const [requester, hod, parentHod, buyer, otherBuyer, finance, costCentre, location] = await Promise.all([
    addPerson("Ravi", ["requester"], department.id),
    addPerson("Meera", ["requester", "hod"], department.id),
    addPerson("Vikram", ["hod"]),
    addPerson("Imran", ["buyer"]),
    addPerson("Leela", ["buyer"]),
    addPerson("Farah", ["finance"]),
    addCostCentre("ENG", department.id),
    addLocation("Pune office"),
  ]);
  const parentDepartment = await addDepartment("Operations", { hodUserId: parentHod.id });
  await change("departments", department, { hodUserId: hod.id, parentDepartmentId: parentDepartment.id });

  const cast = {
    requester,
    hod,
    parentHod,
    buyer,
    otherBuyer,
    finance,
    department,
    parentDepartment,
    costCentre,
    location,
  };
  return { ...administration, ...cast, ...recordSteps(backend, cast) };
}

export type Company = Awaited<ReturnType<typeof makeCompany>>;
