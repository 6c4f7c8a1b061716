import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { refreshAllQueries } from "../../lib/reading/refresh";
import { palette } from "../../lib/tokens";

/** For a `refreshControl` prop. Android and the web hand it the scroll view as its child, hence the props. */
export function PullToRefresh(props: Partial<RefreshControlProps>) {
  const client = useQueryClient();
  const [isRefreshing, setIsRefreshing] = useState(false);
  function handleRefresh() {
    setIsRefreshing(true);
    void refreshAllQueries(client).finally(() => setIsRefreshing(false));
  }
  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={palette.hint}
      colors={[palette.action]}
    />
  );
}
