import { parseArgs } from "node:util";
import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { Refusal } from "../domain/refusals";
import { makeAdmin } from "../functions/src/admin/users";

const USAGE = 'Usage: GCLOUD_PROJECT=project npm run admin:create -- --email asha@company.com --name "Asha Rao"';

async function createAdmin() {
  const { values } = parseArgs({ options: { email: { type: "string" }, name: { type: "string" } } });
  const projectId = process.env.GCLOUD_PROJECT;
  if (!projectId || !values.email || !values.name) throw new Error(USAGE);

  const app = initializeApp({ projectId });
  const auth = getAuth(app);
  const context = { db: getFirestore(app), auth, getNow: Date.now, logger: console };
  const { email } = await makeAdmin(context, { email: values.email, displayName: values.name });
  console.log(`${email} is an admin of ${projectId}. They can set their password here:`);
  console.log(await auth.generatePasswordResetLink(email));
}

createAdmin().catch((error: Error) => {
  console.error(error instanceof Refusal ? `${error.message}. ${error.help ?? ""}` : error.message);
  process.exitCode = 1;
});
