import { ImportScreen } from "../../../components/admin/import/ImportScreen";

export default function ImportPeopleRoute() {
  return <ImportScreen collection="users" />;
}
