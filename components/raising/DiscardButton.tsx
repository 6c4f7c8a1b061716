import { useState } from "react";
import { ActionButton } from "../kit/ActionButton";
import { BottomSheet, SheetHost } from "../kit/BottomSheet";
import { Txt } from "../kit/Txt";

export function DiscardButton({ onDiscard }: { onDiscard: () => void }) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ActionButton small variant="link" label="Discard" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <SheetHost>
          <BottomSheet
            title="Discard what you typed?"
            onClose={() => setIsConfirming(false)}
            footer={<ActionButton variant="destructiveSolid" label="Discard" onPress={onDiscard} />}
          >
            <Txt>It is removed from this phone. Anything already saved or submitted stays.</Txt>
          </BottomSheet>
        </SheetHost>
      )}
    </>
  );
}
