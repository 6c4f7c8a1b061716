import { useLocalSearchParams } from "expo-router";
import { QueueScreen } from "../components/queue/QueueScreen";

export default function Queue() {
  const { kind, id = "" } = useLocalSearchParams<{ kind?: string; id?: string }>();
  return <QueueScreen kind={kind === "nfa" ? "nfa" : "pr"} id={id} />;
}
