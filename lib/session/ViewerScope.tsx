import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useRef, useState, type PropsWithChildren } from "react";
import type { User } from "../../domain/model";
import { AttemptsProvider } from "../commands/AttemptsProvider";
import { NewestUpdateContext, useLiveUpdates } from "../reading/updates";
import { forgetCopies, keepCopies } from "../storage/copies";
import { useFromStorage } from "../storage/useFromStorage";
import { ViewerContext } from "./viewer";

const KEPT_IN_MEMORY_MS = 24 * 60 * 60 * 1000;

function openCache(userId: string) {
  const client = new QueryClient({
    defaultOptions: {
      queries: { retry: 1, gcTime: KEPT_IN_MEMORY_MS },
      // By default a change made offline is sent when the connection returns, long after its user has moved on.
      mutations: { networkMode: "always" },
    },
  });
  return { client, copies: keepCopies(client, userId) };
}

/** Someone who loses a role or a department also loses what they had read with it. */
function useForgetOnLostAccess({ roles, headedDepartmentIds }: User, client: QueryClient) {
  const previousGrants = useRef<string[]>([]);
  useEffect(() => {
    const grants = [...roles, ...headedDepartmentIds];
    if (previousGrants.current.some((each) => !grants.includes(each)))
      void forgetCopies().then(() => client.resetQueries());
    previousGrants.current = grants;
  }, [roles, headedDepartmentIds, client]);
}

/** Everything that belongs to one signed-in user. Give it their ID as its key, so that none of it outlives them. */
export function ViewerScope({ viewer, children }: PropsWithChildren<{ viewer: User }>) {
  const [{ client, copies }] = useState(() => openCache(viewer.id));
  const restored = useFromStorage(() => Promise.allSettled([copies.restore()]));
  const newestUpdateAt = useLiveUpdates(viewer, client);

  useEffect(() => restored && copies.follow(), [restored, copies]);
  useEffect(() => () => client.clear(), [client]);
  useForgetOnLostAccess(viewer, client);

  return (
    <ViewerContext value={viewer}>
      <QueryClientProvider client={client}>
        <NewestUpdateContext value={newestUpdateAt}>
          {restored && <AttemptsProvider userId={viewer.id}>{children}</AttemptsProvider>}
        </NewestUpdateContext>
      </QueryClientProvider>
    </ViewerContext>
  );
}
