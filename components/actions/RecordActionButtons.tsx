import { ActionButton } from "../kit/ActionButton";
import { CommandButton } from "../kit/CommandButton";
import { HStack } from "../kit/layout";
import type { RecordAction } from "./actionRules";
import { useRecordSheets } from "./RecordSheets";

interface Props {
  actions: RecordAction[];
  /** The screen's main buttons, which share its width. */
  main?: boolean;
}

export function RecordActionButtons({ actions, main }: Props) {
  const { record, openSheet } = useRecordSheets();

  function renderButton(action: RecordAction) {
    const { label, variant, icon } = action;
    const props = { label, variant, icon, fill: main, small: !main };
    if ("run" in action) return <ActionButton key={label} {...props} onPress={() => action.run(record)} />;
    if ("SheetComponent" in action)
      return <ActionButton key={label} {...props} online onPress={() => openSheet(action)} />;
    return <CommandButton key={label} {...props} target={record} intent={action.intent} success={action.success} />;
  }

  return actions.length > 0 && <HStack wrap>{actions.map(renderButton)}</HStack>;
}
