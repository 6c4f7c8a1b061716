import type { ReactNode } from "react";
import { space, type Tone } from "../../lib/tokens";
import { Icon, type IconName } from "./Icon";
import { IconCircle } from "./IconCircle";
import { HStack, VStack } from "./layout";
import { Tappable } from "./Tappable";
import { Txt } from "./Txt";

interface Props {
  title: string;
  detail?: string;
  /** A third line, in small type. */
  footnote?: string;
  icon?: IconName;
  tone?: Tone;
  trailing?: ReactNode;
  /** What screen readers say, in place of the whole text. */
  accessibilityLabel?: string;
  disabled?: boolean;
  onPress: () => void;
}

/** A row that leads somewhere. */
export function MenuRow({
  title,
  detail,
  footnote,
  icon,
  tone,
  trailing,
  accessibilityLabel,
  disabled,
  onPress,
}: Props) {
  return (
    <Tappable
      aria-label={accessibilityLabel}
      accessibilityHint={accessibilityLabel && detail}
      disabled={disabled}
      onPress={onPress}
      style={{ paddingVertical: space.m, opacity: disabled ? 0.45 : 1 }}
    >
      <HStack gap="m">
        {icon && <IconCircle icon={icon} tone={tone} />}
        <VStack fill>
          <Txt as="strong" numberOfLines={2}>
            {title}
          </Txt>
          {detail ? (
            <Txt as="detail" numberOfLines={4}>
              {detail}
            </Txt>
          ) : null}
          {footnote ? (
            <Txt as="fine" numberOfLines={2}>
              {footnote}
            </Txt>
          ) : null}
        </VStack>
        {trailing}
        <Icon name="chevron-right" />
      </HStack>
    </Tappable>
  );
}
