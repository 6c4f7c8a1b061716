import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { refresh } from "../../lib/reading/refresh";
import { palette } from "../../lib/tokens";

/** For a `refreshControl` prop. Android and the web hand it the scroll view as its child, hence the props. */
export function PullToRefresh(props: Partial<RefreshControlProps>) {
  const client = useQueryClient();
  const [pulled, setPulled] = useState(false);
  function pull() {
    setPulled(true);
    void refresh(client).finally(() => setPulled(false));
  }
  return (
    <RefreshControl
      {...props}
      refreshing={pulled}
      onRefresh={pull}
      tintColor={palette.hint}
      colors={[palette.action]}
    />
  );
}
