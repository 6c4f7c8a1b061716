import { useLocalSearchParams } from "expo-router";
import { CountedRequestsScreen } from "../../components/reports/CountedRequestsScreen";
import { RoleGate, UnknownPage } from "../../components/shell/Unavailable";
import { canViewReports } from "../../domain/access";
import { countFilters } from "../../domain/schemas/reports";

export default function CountedRequests() {
  const filters = countFilters.safeParse(useLocalSearchParams()).data;
  if (!filters) return <UnknownPage />;
  return (
    <RoleGate admits={canViewReports}>
      <CountedRequestsScreen filters={filters} />
    </RoleGate>
  );
}
