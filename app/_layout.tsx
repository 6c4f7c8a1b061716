import { AppShell } from "../components/shell/AppShell";
import { AppStack } from "../components/shell/AppStack";

export { CrashScreen as ErrorBoundary } from "../components/shell/CrashScreen";

// Puts Home beneath a screen that was opened from a link, for Back to lead to.
export const unstable_settings = { anchor: "(main)" };

export default function RootLayout() {
  return (
    <AppShell>
      <AppStack />
    </AppShell>
  );
}
