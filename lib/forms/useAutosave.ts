import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { useDebouncedCallback } from "use-debounce";

type AutosaveState = "saving" | "saved" | "failed";

/** Saves shortly after each change, and at once when the screen or the app is left. */
export function useAutosave<Values>(values: Values, save: (values: Values) => Promise<unknown>) {
  const [last, setLast] = useState<{ values: Values; state: AutosaveState }>();

  const later = useDebouncedCallback(
    (latest: Values) =>
      save(latest).then(
        () => setLast({ values: latest, state: "saved" }),
        () => setLast({ values: latest, state: "failed" }),
      ),
    250,
    { maxWait: 1000 },
  );

  useEffect(() => void later(values), [later, values]);
  useEffect(() => {
    const leaving = AppState.addEventListener("change", () => void later.flush());
    return () => {
      leaving.remove();
      void later.flush();
    };
  }, [later]);

  const state: AutosaveState = last?.values === values || last?.state === "failed" ? last.state : "saving";
  return { state, flush: later.flush, cancel: later.cancel };
}
