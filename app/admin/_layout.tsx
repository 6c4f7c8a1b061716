import { AppStack } from "../../components/shell/AppStack";
import { RoleGate } from "../../components/shell/Unavailable";
import { holds } from "../../domain/access";

export default function AdminLayout() {
  return (
    <RoleGate admits={(viewer) => holds(viewer, "admin")}>
      <AppStack />
    </RoleGate>
  );
}
