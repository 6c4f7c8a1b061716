import { AppStack } from "../../components/shell/AppStack";
import { RoleGate } from "../../components/shell/Unavailable";
import { hasAnyRole } from "../../domain/access";

export default function AdminLayout() {
  return (
    <RoleGate admits={(viewer) => hasAnyRole(viewer, "admin")}>
      <AppStack />
    </RoleGate>
  );
}
