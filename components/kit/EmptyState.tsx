import type { PropsWithChildren } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import type { UserMessage } from "../../domain/refusals";
import { palette, space } from "../../lib/tokens";
import type { IconName } from "./Icon";
import { IconCircle } from "./IconCircle";
import { VStack } from "./layout";
import { Txt } from "./Txt";

/** Stands where content would be, and says why there is none. Its children are the way on. */
export function EmptyState({ icon, message, help, children }: PropsWithChildren<UserMessage & { icon: IconName }>) {
  return (
    <VStack gap="m" style={styles.blank}>
      <IconCircle icon={icon} size={52} />
      <VStack gap="xs">
        <Txt as="heading" centred>
          {message}
        </Txt>
        {help ? (
          <Txt color={palette.second} centred>
            {help}
          </Txt>
        ) : null}
      </VStack>
      {children}
    </VStack>
  );
}

export function Spinner() {
  return <ActivityIndicator accessible accessibilityLabel="Loading" color={palette.hint} style={styles.spinner} />;
}

const styles = StyleSheet.create({
  blank: { alignItems: "center", paddingVertical: space.xxl, paddingHorizontal: space.l },
  spinner: { padding: space.xl },
});
