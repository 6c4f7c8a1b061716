import { useLocalSearchParams } from "expo-router";
import { UserScreen } from "../../../components/admin/UserScreen";

export default function UserDetail() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <UserScreen key={id} userId={id} />;
}
