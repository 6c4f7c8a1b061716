import type { ErrorBoundaryProps } from "expo-router";
import { forgetCopies } from "../../lib/storage/copies";
import { ActionButton } from "../kit/ActionButton";
import { EmptyState } from "../kit/EmptyState";
import { PageFrame } from "../kit/Page";
import { Scroller } from "../kit/Scroller";

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  // A damaged saved copy would crash the same screen at every try.
  const startAfresh = () => void forgetCopies().then(retry, retry);
  return (
    <PageFrame>
      <Scroller style={{ justifyContent: "center" }}>
        <EmptyState
          icon="alert-triangle"
          message="Mohar ran into a problem"
          help="Your records and unsent forms are safe."
        >
          <ActionButton variant="primary" label="Try again" onPress={startAfresh} />
        </EmptyState>
      </Scroller>
    </PageFrame>
  );
}
