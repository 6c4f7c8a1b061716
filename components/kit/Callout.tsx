import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import type { UserMessage } from "../../domain/refusals";
import { useScreenReaderAnnouncement } from "../../lib/announce";
import { space, tones, type Tone } from "../../lib/tokens";
import { Icon, type IconName } from "./Icon";
import { HStack, VStack } from "./layout";
import { LinkedText } from "./LinkedText";
import { Txt } from "./Txt";

type Props = PropsWithChildren<UserMessage & { tone?: Tone; icon?: IconName; role?: "alert" }>;

/** Something that the reader should not miss. Its children are the buttons that answer it. */
export function Callout({ message, help, tone = "waiting", icon = "info", role, children }: Props) {
  const { ink, background } = tones[tone];
  return (
    <HStack role={role} align="flex-start" style={[styles.callout, { backgroundColor: background }]}>
      <VStack style={styles.icon}>
        <Icon name={icon} size={16} color={ink} />
      </VStack>
      <VStack fill>
        <Txt as="strong" color={ink}>
          {message}
        </Txt>
        {help ? (
          <LinkedText as="detail" color={ink}>
            {help}
          </LinkedText>
        ) : null}
        {children ? (
          <HStack wrap style={styles.answers}>
            {children}
          </HStack>
        ) : null}
      </VStack>
    </HStack>
  );
}

/** What went wrong, if anything did; screen readers say it at once. */
export function FailureCallout({ failure }: { failure: UserMessage | null | undefined }) {
  useScreenReaderAnnouncement(failure?.message);
  return (
    failure && <Callout role="alert" tone="bad" icon="alert-circle" message={failure.message} help={failure.help} />
  );
}

const styles = StyleSheet.create({
  callout: { borderRadius: space.m, padding: space.m },
  icon: { paddingTop: 3 },
  answers: { marginTop: space.s },
});
