import { signInWithEmailAndPassword } from "firebase/auth";
import type { Status } from "../../../domain/model";
import { defineAlertTask } from "../../../lib/alerts/backgroundTask";
import type { Member } from "../../support/company";
import { connectToEmulators, terminateApp } from "./app";
import { runDefinedTask } from "./backgroundTasks";
import { company, createAdministration, PASSWORD } from "./company";
import { notifications } from "./notifications";

async function createDepartment() {
  const { addPerson, addDepartment, addCostCentre, change } = await createAdministration();
  const hod = await addPerson("Meera", ["hod"]);
  const department = await addDepartment("Design", { hodUserId: hod.id });
  const requester = await addPerson("Ravi", ["requester"], department.id);
  const costCentre = await addCostCentre("DES", department.id);
  const fields = { departmentId: department.id, costCentreId: costCentre.id };
  const nfaIn = (status: Status) => company.nfaIn(status, { by: requester, fields });

  return {
    hod,
    requester,
    nfaIn,
    requestIn: async (status: Status) =>
      company.requestIn(status, { by: requester, fields: { nfaId: (await nfaIn("approved")).id } }),
    deactivateUser: (user: Member) => change("users", user, { active: false }),
  };
}

/** The current test's department, with a requester and an HOD whose updates and counts no other test changes. */
export let department: Awaited<ReturnType<typeof createDepartment>>;

beforeEach(async () => {
  department = await createDepartment();
});

/** Leaves `user` signed in on the phone, with the app not running. */
export async function storeSession(user: Member) {
  await signInWithEmailAndPassword(connectToEmulators().auth, user.email, PASSWORD);
  await terminateApp();
}

/** Starts the app for its background task alone, as the system does: no component is mounted. */
export async function runBackgroundTask() {
  defineAlertTask(connectToEmulators());
  const result = await runDefinedTask();
  await terminateApp();
  return result;
}

/** Submits an NFA, and returns it once the background task has alerted the department's HOD. */
export async function alertHod() {
  notifications.permission = "granted";
  await storeSession(department.hod);
  const nfa = await department.nfaIn("submitted");
  await runBackgroundTask();
  return nfa;
}

export const getShownTitles = () => notifications.history.map(({ content }) => content.title);
