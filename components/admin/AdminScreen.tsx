import { router } from "expo-router";
import { Caption, RowsCard } from "../kit/layout";
import { MenuRow } from "../kit/MenuRow";
import { Page } from "../kit/Page";
import { Scroller } from "../kit/Scroller";
import { AttentionList } from "./AttentionList";
import { adminCollections } from "./collections";
import { SetupChecklist } from "./SetupChecklist";

export function AdminScreen() {
  return (
    <Page title="Admin">
      <Scroller refreshable>
        <SetupChecklist />
        <RowsCard>
          {Object.values(adminCollections).map(({ title, description, icon, path }) => (
            <MenuRow key={path} icon={icon} title={title} detail={description} onPress={() => router.navigate(path)} />
          ))}
        </RowsCard>
        <Caption>Needs attention</Caption>
        <AttentionList />
      </Scroller>
    </Page>
  );
}
