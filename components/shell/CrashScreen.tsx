import Constants from "expo-constants";
import type { ErrorBoundaryProps } from "expo-router";
import { Platform } from "react-native";
import { announce } from "../../lib/announce";
import { shareText } from "../../lib/device/sharing";
import { clearCopies } from "../../lib/storage/copies";
import { ActionButton } from "../kit/ActionButton";
import { EmptyState } from "../kit/EmptyState";
import { PageFrame } from "../kit/Page";
import { Scroller } from "../kit/Scroller";
import { ToastHost } from "../kit/Toasts";

function shareError(error: Error) {
  const lines = [
    `Mohar ${Constants.expoConfig?.version} on ${Platform.OS} ${Platform.Version}`,
    String(error),
    error.stack,
  ];
  shareText(lines.join("\n")).catch(() => announce("Could not share the details", "error"));
}

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  // A damaged saved copy would crash the same screen at every try.
  const restart = () => void clearCopies().then(retry, retry);
  return (
    <PageFrame>
      <Scroller style={{ justifyContent: "center" }}>
        <EmptyState
          icon="alert-triangle"
          message="Mohar ran into a problem"
          help="Your records and unsent forms are safe. If it happens again, share the details with your administrator."
        >
          <ActionButton variant="primary" label="Try again" onPress={restart} />
          <ActionButton variant="link" label="Share error details" onPress={() => shareError(error)} />
        </EmptyState>
      </Scroller>
      <ToastHost />
    </PageFrame>
  );
}
