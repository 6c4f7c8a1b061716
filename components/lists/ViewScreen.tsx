import { hasAnyRole } from "../../domain/access";
import type { ViewName } from "../../domain/lookups/records";
import { useList } from "../../lib/reading/hooks";
import { useView } from "../../lib/reading/useView";
import { EmptyState } from "../kit/EmptyState";
import { Page } from "../kit/Page";
import { PagedList } from "../kit/PagedList";
import { RoleGate, UnknownPage } from "../shell/Unavailable";
import { OrderFilterChips } from "./OrderFilterChips";
import { RecordRow } from "./RecordRow";
import { viewDefinitions } from "./viewDefinitions";

function ViewList({ name }: { name: ViewName }) {
  const { title, icon, emptyHelp, rowContext, hasOrderFilters } = viewDefinitions[name];
  return (
    <Page title={title}>
      <PagedList
        list={useList(useView(name))}
        what="this list"
        header={hasOrderFilters && <OrderFilterChips selectedView={name} />}
        row={(record) => <RecordRow record={record} context={rowContext} />}
        empty={<EmptyState icon={icon} message="Nothing here yet" help={emptyHelp} />}
      />
    </Page>
  );
}

const isView = (name: string): name is ViewName => Object.keys(viewDefinitions).includes(name);

/** The list behind one of Home's cards. */
export function ViewScreen({ name }: { name: string }) {
  if (!isView(name)) return <UnknownPage />;
  return (
    <RoleGate admits={(viewer) => hasAnyRole(viewer, viewDefinitions[name].role)}>
      <ViewList name={name} />
    </RoleGate>
  );
}
