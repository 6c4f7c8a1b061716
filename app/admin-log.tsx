import { AdminLogScreen } from "../components/admin/AdminLogScreen";
import { RoleGate } from "../components/shell/Unavailable";
import { isAuditor } from "../domain/access";

export default function AdminLog() {
  return (
    <RoleGate admits={isAuditor}>
      <AdminLogScreen />
    </RoleGate>
  );
}
