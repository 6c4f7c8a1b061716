import { holds } from "../../domain/access";
import type { ViewName } from "../../domain/lookups/records";
import { useList } from "../../lib/reading/hooks";
import { useView } from "../../lib/reading/useView";
import { Blank } from "../kit/Blank";
import { Page } from "../kit/Page";
import { PagedList } from "../kit/PagedList";
import { RoleGate, UnknownPage } from "../shell/Unavailable";
import { RecordRow } from "./RecordRow";
import { viewFaces } from "./viewFaces";

function ViewList({ name }: { name: ViewName }) {
  const { title, glyph, fills } = viewFaces[name];
  return (
    <Page title={title}>
      <PagedList
        list={useList(useView(name))}
        what="this list"
        row={(record) => <RecordRow record={record} inQueue={name === "pending"} />}
        empty={<Blank glyph={glyph} message="Nothing here yet" help={fills} />}
      />
    </Page>
  );
}

const isView = (name: string): name is ViewName => Object.keys(viewFaces).includes(name);

/** The list behind one of Home's cards. */
export function ViewScreen({ name }: { name: string }) {
  if (!isView(name)) return <UnknownPage />;
  return (
    <RoleGate admits={(viewer) => holds(viewer, viewFaces[name].role)}>
      <ViewList name={name} />
    </RoleGate>
  );
}
