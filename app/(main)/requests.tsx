import { RecordListScreen } from "../../components/lists/RecordListScreen";

export default function Requests() {
  return <RecordListScreen kind="pr" />;
}
