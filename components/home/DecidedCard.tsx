import { router } from "expo-router";
import { paths } from "../../lib/paths";
import { useViewer } from "../../lib/session/viewer";
import { RowsCard } from "../kit/layout";
import { MenuRow } from "../kit/MenuRow";
import { viewDefinitions } from "../lists/viewDefinitions";
import { ViewCard } from "./ViewCard";

/** Shows the latest decisions to an HOD whose Home has no other role's cards, and a link to them otherwise. */
export function DecidedCard() {
  const { title, icon } = viewDefinitions.decided;
  if (useViewer().roles.length === 1) return <ViewCard view="decided" />;
  return (
    <RowsCard>
      <MenuRow icon={icon} title={title} onPress={() => router.navigate(paths.view("decided"))} />
    </RowsCard>
  );
}
