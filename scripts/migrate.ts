import { DATA_FORMAT } from "../domain/dataFormat";
import { formatProgress, migrateProject } from "./migration/migrateProject";
import { connectToProject, runOperatorScript } from "./operator";

runOperatorScript(async () => {
  const projectId = process.env.GCLOUD_PROJECT;
  if (!projectId || process.argv.length > 2) throw new Error("Usage: GCLOUD_PROJECT=project npm run migrate");

  for await (const progress of migrateProject(connectToProject(projectId))) console.log(formatProgress(progress));
  console.log(`${projectId} is at format ${DATA_FORMAT}.`);
});
