import { router } from "expo-router";
import { hasAnyRole } from "../../domain/access";
import { useViewer } from "../../lib/session/viewer";
import { RowsCard } from "../kit/layout";
import { MenuRow } from "../kit/MenuRow";

export function OversightCard() {
  const viewer = useViewer();
  return (
    <RowsCard>
      {hasAnyRole(viewer, "admin") && (
        <MenuRow
          icon="settings"
          title="Admin"
          detail="People, departments, cost centres and locations"
          onPress={() => router.navigate("/admin")}
        />
      )}
      <MenuRow
        icon="list"
        title="Admin log"
        detail="Changes to people and master data"
        onPress={() => router.navigate("/admin-log")}
      />
    </RowsCard>
  );
}
