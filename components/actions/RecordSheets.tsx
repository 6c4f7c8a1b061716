import { useIsFocused } from "expo-router";
import { useState, type PropsWithChildren } from "react";
import type { AnyRecord } from "../../domain/model";
import { requiredContext } from "../../lib/requiredContext";
import { SheetHost } from "../kit/BottomSheet";
import type { SheetAction } from "./actionRules";
import type { SheetProps } from "./NoteSheet";

interface RecordSheets {
  record: AnyRecord;
  /** Replaces the sheet that is open, if there is one. */
  openSheet: (action: SheetAction) => void;
}

const [RecordSheetsContext, useRecordSheets] = requiredContext<RecordSheets>("RecordSheetsProvider");
export { useRecordSheets };

type Props = PropsWithChildren<Pick<SheetProps, "record" | "onDecided">>;

/** Owns a record's one open sheet, so that the sheet and its input outlive the button that opened it. */
export function RecordSheetsProvider({ record, onDecided, children }: Props) {
  const [openAction, setOpenAction] = useState<SheetAction | null>(null);
  // A link can push another screen, which the sheet would cover. Its draft stays stored.
  const isFocused = useIsFocused();
  if (openAction && !isFocused) setOpenAction(null);

  return (
    <RecordSheetsContext value={{ record, openSheet: setOpenAction }}>
      {children}
      {openAction && (
        <SheetHost>
          <openAction.SheetComponent
            record={record}
            label={openAction.label}
            onClose={() => setOpenAction(null)}
            onDecided={onDecided}
          />
        </SheetHost>
      )}
    </RecordSheetsContext>
  );
}
