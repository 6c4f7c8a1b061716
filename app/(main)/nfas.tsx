import { RecordListScreen } from "../../components/lists/RecordListScreen";

export default function Nfas() {
  return <RecordListScreen kind="nfa" />;
}
