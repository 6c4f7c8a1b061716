import { useState } from "react";
import { StyleSheet } from "react-native";
import type { SendBack } from "../../domain/model";
import { describePartialApproval } from "../../domain/words/partialApproval";
import { useKeyboardHeight } from "../../lib/device/useKeyboardHeight";
import { space, tones } from "../../lib/tokens";
import { BottomSheet, SheetHost } from "../kit/BottomSheet";
import { Icon } from "../kit/Icon";
import { HStack, VStack, surfaces } from "../kit/layout";
import { Tappable } from "../kit/Tappable";
import { Txt } from "../kit/Txt";

/** The first lines of the approver's remarks, above the form. A tap opens the whole text. */
export function PinnedRemarks({ sentBack }: { sentBack: SendBack }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const title = `Remarks from ${sentBack.byName}`;
  const partialApproval = describePartialApproval(sentBack);
  const { ink } = tones.returned;

  return (
    <VStack style={surfaces.column}>
      <Tappable onPress={() => setIsExpanded(true)} style={styles.summary}>
        <HStack>
          <VStack fill>
            <Txt as="label" color={ink} numberOfLines={1}>
              {title}
            </Txt>
            <Txt as="detail" color={ink} numberOfLines={isKeyboardOpen ? 1 : 3}>
              {sentBack.remarks}
            </Txt>
            {partialApproval && !isKeyboardOpen && (
              <Txt as="label" color={ink} numberOfLines={2}>
                {partialApproval.help}
              </Txt>
            )}
          </VStack>
          <Icon name="maximize-2" size={14} color={ink} />
        </HStack>
      </Tappable>
      {isExpanded && (
        <SheetHost>
          <BottomSheet title={title} onClose={() => setIsExpanded(false)}>
            <Txt selectable>{sentBack.remarks}</Txt>
          </BottomSheet>
        </SheetHost>
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({
  summary: {
    backgroundColor: tones.returned.background,
    borderRadius: space.m,
    marginVertical: space.xs,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
  },
});
