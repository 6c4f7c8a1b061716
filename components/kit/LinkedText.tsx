import type { ComponentProps } from "react";
import { StyleSheet, Text } from "react-native";
import { splitAtLinks } from "../../domain/words/linkSegments";
import { openLink } from "../../lib/openLink";
import { Txt } from "./Txt";

type Props = Omit<ComponentProps<typeof Txt>, "children"> & { children: string };

/** Text that a user wrote, with its https links tappable. */
export function LinkedText({ children, ...props }: Props) {
  return (
    <Txt {...props}>
      {splitAtLinks(children).map(({ text, link }, index) =>
        link === null ? (
          text
        ) : (
          <Text key={index} role="link" onPress={() => openLink(link)} style={styles.link}>
            {text}
          </Text>
        ),
      )}
    </Txt>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: "underline" } });
