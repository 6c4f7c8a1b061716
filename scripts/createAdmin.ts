import { parseArgs } from "node:util";
import { makeAdmin } from "../functions/src/admin/users";
import { connectToProject, runOperatorScript } from "./operator";

const USAGE = 'Usage: GCLOUD_PROJECT=project npm run admin:create -- --email asha@company.com --name "Asha Rao"';

runOperatorScript(async () => {
  const { values } = parseArgs({ options: { email: { type: "string" }, name: { type: "string" } } });
  const projectId = process.env.GCLOUD_PROJECT;
  if (!projectId || !values.email || !values.name) throw new Error(USAGE);

  const context = connectToProject(projectId);
  const { email } = await makeAdmin(context, { email: values.email, displayName: values.name });
  console.log(`${email} is an admin of ${projectId}. They can set their password here:`);
  console.log(await context.auth.generatePasswordResetLink(email));
});
