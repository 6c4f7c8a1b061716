import { router } from "expo-router";
import { useSetupSteps, type ChecklistItem } from "../../lib/admin/useSetupSteps";
import { Badge } from "../kit/Badge";
import { Caption, RowsCard } from "../kit/layout";
import { MenuRow } from "../kit/MenuRow";
import { Page } from "../kit/Page";
import { Scroller } from "../kit/Scroller";
import { adminCollections } from "./collections";
import { RoutingProblems } from "./RoutingProblems";

function SetupChecklist({ steps }: { steps: ChecklistItem[] }) {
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

export function AdminScreen() {
  const steps = useSetupSteps();
  return (
    <Page title="Admin">
      <Scroller refreshable>
        {steps && <SetupChecklist steps={steps} />}
        <RowsCard>
          {Object.values(adminCollections).map(({ title, description, icon, path }) => (
            <MenuRow key={path} icon={icon} title={title} detail={description} onPress={() => router.navigate(path)} />
          ))}
        </RowsCard>
        <RoutingProblems />
      </Scroller>
    </Page>
  );
}
