import { ImportScreen } from "../../../components/admin/import/ImportScreen";

export default function ImportCostCentresRoute() {
  return <ImportScreen collection="costCentres" />;
}
