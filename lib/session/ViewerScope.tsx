import { QueryClientProvider, type QueryClient } from "@tanstack/react-query";
import { useEffect, useRef, useState, type PropsWithChildren } from "react";
import type { User } from "../../domain/model";
import { AttemptsProvider } from "../commands/AttemptsProvider";
import { ReachabilityProvider } from "../device/ReachabilityProvider";
import { ChangeFeedProvider } from "../reading/ChangeFeedProvider";
import { createQueryClient } from "../reading/queryClient";
import { createCopyStore, clearCopies } from "../storage/copies";
import { useFromStorage } from "../storage/useFromStorage";
import { ViewerContext } from "./viewer";

/** Someone who loses a role or a department also loses what they had read with it. */
function useClearCacheOnLostAccess({ roles, headedDepartmentIds }: User, client: QueryClient) {
  const previousGrants = useRef<string[]>([]);
  useEffect(() => {
    const grants = [...roles, ...headedDepartmentIds];
    if (previousGrants.current.some((grant) => !grants.includes(grant))) {
      // In this order, so that nothing from the cache is saved again meanwhile.
      void client.resetQueries();
      void clearCopies();
    }
    previousGrants.current = grants;
  }, [roles, headedDepartmentIds, client]);
}

/** Everything that belongs to one signed-in user. Give it their ID as its key, so that none of it outlives them. */
export function ViewerScope({ viewer, children }: PropsWithChildren<{ viewer: User }>) {
  const [client] = useState(createQueryClient);
  const [copyStore] = useState(() => createCopyStore(client, viewer.id));
  const isRestored = useFromStorage(() => Promise.allSettled([copyStore.restore()])) !== undefined;

  useEffect(() => (isRestored ? copyStore.startSaving() : undefined), [isRestored, copyStore]);
  useEffect(() => () => client.clear(), [client]);
  useClearCacheOnLostAccess(viewer, client);

  return (
    <ViewerContext value={viewer}>
      <QueryClientProvider client={client}>
        <ChangeFeedProvider>
          <ReachabilityProvider>{isRestored && <AttemptsProvider>{children}</AttemptsProvider>}</ReachabilityProvider>
        </ChangeFeedProvider>
      </QueryClientProvider>
    </ViewerContext>
  );
}
