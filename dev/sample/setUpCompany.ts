import { randomUUID } from "node:crypto";
import type { CommandInput, CommandName } from "../../domain/schemas/commands";
import { makeAdmin } from "../../functions/src/admin/users";
import type { Context } from "../../functions/src/context";
import { handlers } from "../../functions/src/handlers";
import { costCentres, departments, locations } from "./company";
import { firstAdmin, SAMPLE_PASSWORD, staff } from "./logins";

const setPassword = ({ auth }: Context, uid: string) => auth.updateUser(uid, { password: SAMPLE_PASSWORD });

export async function setUpAdmin(context: Context): Promise<string> {
  const { id } = await makeAdmin(context, firstAdmin);
  await setPassword(context, id);
  return id;
}

export async function setUpCompany(context: Context) {
  const adminId = await setUpAdmin(context);
  let now = context.getNow();
  const save = <Name extends CommandName>(name: Name, input: Omit<CommandInput<Name>, "opId">) => {
    now += 60_000;
    return handlers[name]({ ...context, getNow: () => now }, adminId, { ...input, opId: randomUUID() });
  };

  for (const [id, { name, head, members, parent }] of Object.entries(departments)) {
    const fields = { name, hodUserId: null, parentDepartmentId: parent, active: true };
    const department = await save("saveDepartment", { id, version: 0, fields });
    for (const userId of [head, ...members]) {
      const person = { ...staff[userId], departmentId: id, active: true };
      await save("setUpUser", { id: userId, version: 0, fields: person });
      await setPassword(context, userId);
    }
    await save("saveDepartment", { ...department, fields: { ...fields, hodUserId: head } });
  }
  for (const [code, costCentre] of Object.entries(costCentres)) {
    await save("saveCostCentre", { id: code, version: 0, fields: { ...costCentre, code, active: true } });
  }
  for (const [id, location] of Object.entries(locations)) {
    await save("saveLocation", { id, version: 0, fields: { ...location, active: true } });
  }
}
