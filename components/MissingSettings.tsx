import { ScrollView, StyleSheet, Text } from "react-native";
import { corners, palette, sizes, space, textStyles } from "../lib/tokens";

/** Shown in place of the app, before its fonts load, so it uses the system's. */
export function MissingSettings({ names }: { names: string[] }) {
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.column}>
      <Text role="heading" style={styles.heading}>
        Mohar isn’t set up yet
      </Text>
      <Text style={styles.body}>This copy was built without these settings:</Text>
      {names.map((name) => (
        <Text key={name} selectable style={styles.name}>
          {name}
        </Text>
      ))}
      <Text style={styles.body}>Add them to .env, as .env.example shows, and build the app again.</Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: palette.page },
  column: {
    flexGrow: 1,
    justifyContent: "center",
    alignSelf: "center",
    width: "100%",
    maxWidth: sizes.column,
    gap: space.m,
    padding: space.xl,
  },
  heading: { fontSize: textStyles.heading.fontSize, fontWeight: "600", color: palette.ink },
  body: { fontSize: textStyles.body.fontSize, lineHeight: textStyles.body.lineHeight, color: palette.second },
  name: {
    fontSize: textStyles.label.fontSize,
    color: palette.ink,
    backgroundColor: palette.inset,
    borderRadius: corners.input,
    padding: space.m,
  },
});
