import type { PropsWithChildren } from "react";
import type { Person } from "../../domain/access";
import { refusals } from "../../domain/refusals";
import { goHome } from "../../lib/paths";
import { useViewer } from "../../lib/session/viewer";
import { ActionButton } from "../kit/ActionButton";
import { EmptyState } from "../kit/EmptyState";
import { Page } from "../kit/Page";

const homeButton = <ActionButton label="Go to Home" onPress={goHome} />;

export function UnknownPage() {
  return (
    <Page title="Not found">
      <EmptyState icon="compass" message="There is no such page" help="The link may be cut short or out of date.">
        {homeButton}
      </EmptyState>
    </Page>
  );
}

export function UnavailableRecord() {
  return (
    <EmptyState icon="eye-off" {...refusals["not-found"]}>
      {homeButton}
    </EmptyState>
  );
}

/** Shows its children to those whom it `admits`. It only spares the others a broken screen: the server keeps the data. */
export function RoleGate({ admits, children }: PropsWithChildren<{ admits: (viewer: Person) => boolean }>) {
  if (admits(useViewer())) return children;
  return (
    <Page title="Not available">
      <EmptyState icon="lock" message="Your role does not include this" help="Ask your administrator if you need it.">
        {homeButton}
      </EmptyState>
    </Page>
  );
}
