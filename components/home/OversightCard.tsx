import { router } from "expo-router";
import { holds } from "../../domain/access";
import { useViewer } from "../../lib/session/viewer";
import { RowsCard } from "../kit/layout";
import { MenuRow } from "../kit/MenuRow";

export function OversightCard() {
  const viewer = useViewer();
  return (
    <RowsCard>
      {holds(viewer, "admin") && (
        <MenuRow
          glyph="settings"
          title="Admin"
          detail="People, departments, cost centres and locations"
          onPress={() => router.navigate("/admin")}
        />
      )}
      <MenuRow
        glyph="list"
        title="Admin log"
        detail="Changes to people and master data"
        onPress={() => router.navigate("/admin-log")}
      />
    </RowsCard>
  );
}
