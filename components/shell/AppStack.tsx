import { Stack } from "expo-router";
import { palette } from "../../lib/tokens";

/** A stack navigator whose screens render their own headers. */
export function AppStack() {
  return <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: palette.page } }} />;
}
