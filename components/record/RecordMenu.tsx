import { ActivityIndicator } from "react-native";
import { usePurchaseTrailExport } from "../../lib/reports/usePurchaseTrailExport";
import { palette, sizes } from "../../lib/tokens";
import { can, not, selectActions, type ActionContext, type ActionRule, type MenuAction } from "../actions/actionRules";
import { MoreMenu } from "../actions/MoreMenu";
import { menuRules } from "./recordActions";

export function RecordMenu({ context }: { context: ActionContext }) {
  const { record } = context;
  const { exportTrail, isPending } = usePurchaseTrailExport(record);
  const exportRule: ActionRule<MenuAction> = {
    label: "Export audit trail",
    detail: "Every event of this purchase, as a CSV file",
    icon: "download",
    when: [not(can("approve", "edit"))],
    needsConnection: true,
    run: exportTrail,
  };

  if (isPending) return <ActivityIndicator aria-label="Exporting" color={palette.ink} style={{ width: sizes.touch }} />;
  return <MoreMenu label="More" title={record.number} actions={selectActions([...menuRules, exportRule], context)} />;
}
