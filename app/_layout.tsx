import { Stack } from "expo-router";
import { AppShell } from "../components/shell/AppShell";
import { palette } from "../lib/tokens";

export { CrashScreen as ErrorBoundary } from "../components/shell/CrashScreen";

// Puts Home beneath a screen that was opened from a link, for Back to lead to.
export const unstable_settings = { anchor: "(main)" };

export default function RootLayout() {
  return (
    <AppShell>
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: palette.page } }} />
    </AppShell>
  );
}
