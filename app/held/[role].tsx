import { useLocalSearchParams } from "expo-router";
import { HeldRecordsScreen } from "../../components/leavers/HeldRecordsScreen";

export default function HeldRecordsRoute() {
  const { role, userId } = useLocalSearchParams<{ role: string; userId?: string }>();
  return <HeldRecordsScreen roleName={role} userId={userId} />;
}
