import { router } from "expo-router";
import { hasAnyRole } from "../../domain/access";
import { useViewer } from "../../lib/session/viewer";
import { importDefinitions } from "../admin/import/importDefinitions";
import { RowsCard } from "../kit/layout";
import { MenuRow } from "../kit/MenuRow";

export function OversightCard() {
  const isAdmin = hasAnyRole(useViewer(), "admin");
  return (
    <RowsCard>
      {isAdmin && (
        <MenuRow
          icon="settings"
          title="Admin"
          detail="People, departments, cost centres and locations"
          onPress={() => router.navigate("/admin")}
        />
      )}
      {isAdmin &&
        Object.values(importDefinitions).map(({ title, path }) => (
          <MenuRow
            key={path}
            icon="upload"
            title={title}
            detail="From a CSV file or pasted cells"
            onPress={() => router.navigate(path)}
          />
        ))}
      <MenuRow
        icon="list"
        title="Admin log"
        detail="Changes to people and master data"
        onPress={() => router.navigate("/admin-log")}
      />
    </RowsCard>
  );
}
