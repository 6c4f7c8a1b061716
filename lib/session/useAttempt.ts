import { useState } from "react";
import type { UserMessage } from "../../domain/refusals";
import { signInFailure } from "./signInFailure";

interface Attempt<Purpose> {
  number: number;
  purpose: Purpose;
  outcome: "waiting" | "done" | "failed";
  failure?: UserMessage;
}

/** The latest request to Firebase Auth. A slow one can be tried again, and its late answer is then ignored. */
export function useAttempt<Purpose>() {
  const [attempt, setAttempt] = useState<Attempt<Purpose>>();

  function begin(purpose: Purpose, request: Promise<unknown>) {
    const begun: Attempt<Purpose> = { number: (attempt?.number ?? 0) + 1, purpose, outcome: "waiting" };
    const end = (ending: Partial<Attempt<Purpose>>) =>
      setAttempt((latest) => (latest === begun ? { ...begun, ...ending } : latest));
    setAttempt(begun);
    request.then(
      () => end({ outcome: "done" }),
      (error: unknown) => end({ outcome: "failed", failure: signInFailure(error) }),
    );
  }

  return { attempt, begin };
}
