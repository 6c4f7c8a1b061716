import { renderHook } from "@testing-library/react-native";
import { useAutoPaging } from "../../lib/reading/useAutoPaging";

test("a list stops fetching after four pages that add no rows", () => {
  const list = { data: [], hasNextPage: true, isError: false, fetchNextPage: jest.fn() };
  const { rerender } = renderHook((fetchStatus) => useAutoPaging({ ...list, fetchStatus }), { initialProps: "idle" });

  for (let pageIndex = 0; pageIndex < 10; pageIndex += 1) {
    rerender("fetching");
    rerender("idle");
  }

  expect(list.fetchNextPage).toHaveBeenCalledTimes(4);
});
