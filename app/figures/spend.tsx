import { useLocalSearchParams } from "expo-router";
import { SpendScreen } from "../../components/reports/SpendScreen";
import { RoleGate, UnknownPage } from "../../components/shell/Unavailable";
import { canViewReports } from "../../domain/access";
import { spendFilters } from "../../domain/schemas/reports";

export default function Spend() {
  const filters = spendFilters.safeParse(useLocalSearchParams()).data;
  if (!filters) return <UnknownPage />;
  return (
    <RoleGate admits={canViewReports}>
      <SpendScreen filters={filters} />
    </RoleGate>
  );
}
