import { useState } from "react";
import { StyleSheet } from "react-native";
import type { SendBack } from "../../domain/model";
import { useKeyboardHeight } from "../../lib/device/useKeyboardHeight";
import { space, tones } from "../../lib/tokens";
import { BottomPanel } from "../kit/BottomPanel";
import { Glyph } from "../kit/Glyph";
import { Across, Down, surfaces } from "../kit/layout";
import { Tappable } from "../kit/Tappable";
import { Txt } from "../kit/Txt";

/** The first lines of the approver's remarks, above the form. A tap opens the whole text. */
export function PinnedRemarks({ sentBack }: { sentBack: SendBack }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const title = `Remarks from ${sentBack.byName}`;
  const { ink } = tones.returned;

  return (
    <Down style={surfaces.column}>
      <Tappable onPress={() => setIsExpanded(true)} style={styles.summary}>
        <Across>
          <Down fill>
            <Txt as="label" color={ink} numberOfLines={1}>
              {title}
            </Txt>
            <Txt as="detail" color={ink} numberOfLines={isKeyboardOpen ? 1 : 3}>
              {sentBack.remarks}
            </Txt>
          </Down>
          <Glyph name="maximize-2" size={14} color={ink} />
        </Across>
      </Tappable>
      {isExpanded && (
        <BottomPanel title={title} onClose={() => setIsExpanded(false)}>
          <Txt selectable>{sentBack.remarks}</Txt>
        </BottomPanel>
      )}
    </Down>
  );
}

const styles = StyleSheet.create({
  summary: {
    backgroundColor: tones.returned.ground,
    borderRadius: space.m,
    marginVertical: space.xs,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
  },
});
