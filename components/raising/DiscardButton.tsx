import { useState } from "react";
import { ActionButton } from "../kit/ActionButton";
import { BottomPanel } from "../kit/BottomPanel";
import { Txt } from "../kit/Txt";

export function DiscardButton({ onDiscard }: { onDiscard: () => void }) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <ActionButton small look="link" label="Discard" onPress={() => setAsking(true)} />
      {asking && (
        <BottomPanel
          title="Discard what you typed?"
          onClose={() => setAsking(false)}
          footer={<ActionButton look="final" label="Discard" onPress={onDiscard} />}
        >
          <Txt>It is removed from this phone. Anything already saved or submitted stays.</Txt>
        </BottomPanel>
      )}
    </>
  );
}
