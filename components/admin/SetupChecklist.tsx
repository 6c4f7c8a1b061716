import { router } from "expo-router";
import { useSetupSteps } from "../../lib/admin/useSetupSteps";
import { Badge } from "../kit/Badge";
import { Caption, RowsCard } from "../kit/layout";
import { MenuRow } from "../kit/MenuRow";
import { adminCollections } from "./collections";

/** Renders nothing once every step is done. */
export function SetupChecklist() {
  const steps = useSetupSteps() ?? [];
  const doneCount = steps.filter(({ isDone }) => isDone).length;
  if (doneCount === steps.length) return null;
  return (
    <>
      <Caption>{`Set up Mohar · ${doneCount} of ${steps.length} done`}</Caption>
      <RowsCard>
        {steps.map(({ title, collection, isDone }) => (
          <MenuRow
            key={title}
            icon={isDone ? "check" : "circle"}
            tone={isDone ? "good" : "quiet"}
            title={title}
            trailing={isDone && <Badge tone="good" label="Done" />}
            onPress={() => router.navigate(adminCollections[collection].path)}
          />
        ))}
      </RowsCard>
    </>
  );
}
