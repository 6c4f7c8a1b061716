import { useCanReachServer } from "../../lib/device/ReachabilityProvider";
import { BottomSheet } from "../kit/BottomSheet";
import { IconButton } from "../kit/IconButton";
import { VStack } from "../kit/layout";
import { MenuRow } from "../kit/MenuRow";
import type { MenuAction } from "./actionRules";
import type { SheetProps } from "./NoteSheet";
import { useRecordSheets } from "./RecordSheets";

function MenuSheet({ record, label, actions, onClose }: SheetProps & { actions: MenuAction[] }) {
  const { openSheet } = useRecordSheets();
  const isOnline = useCanReachServer();

  function selectAction(action: MenuAction) {
    if ("SheetComponent" in action) return openSheet(action);
    onClose();
    action.run(record);
  }

  return (
    <BottomSheet title={label} onClose={onClose}>
      <VStack>
        {actions.map((action) => (
          <MenuRow
            key={action.label}
            title={action.label}
            accessibilityLabel={action.label}
            detail={action.detail}
            icon={action.icon}
            tone={action.variant === "destructive" ? "bad" : "quiet"}
            disabled={!isOnline && ("SheetComponent" in action || action.needsConnection)}
            onPress={() => selectAction(action)}
          />
        ))}
      </VStack>
    </BottomSheet>
  );
}

interface Props {
  /** The button's accessible name. */
  label: string;
  /** The menu's heading. */
  title: string;
  actions: MenuAction[];
}

/** A button that lists the rarer `actions` on a record or a part of it. Renders nothing when there are none. */
export function MoreMenu({ label, title, actions }: Props) {
  const { openSheet } = useRecordSheets();
  const openMenu = () =>
    openSheet({ label: title, SheetComponent: (props) => <MenuSheet {...props} actions={actions} /> });
  return actions.length > 0 && <IconButton icon="more-horizontal" label={label} onPress={openMenu} />;
}
