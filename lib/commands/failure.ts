import { FirebaseError } from "firebase/app";
import * as z from "zod";
import { refusals, type Reason, type UserMessage } from "../../domain/refusals";

export interface Failure extends UserMessage {
  /** "unconfirmed": no answer came, so the change may or may not have been stored. */
  reason: Reason | "unconfirmed";
}

const refused = z.object({
  details: z.object({ reason: z.string(), help: z.string().nullish() }),
});

const UNCONFIRMED: Failure = {
  reason: "unconfirmed",
  message: "Could not confirm that this was saved",
  help: "Try again. It cannot be recorded twice.",
};

// When a token refresh fails, the SDK sends the call without a token.
const UNAUTHENTICATED: Failure = {
  reason: "unconfirmed",
  message: "Could not verify your sign-in",
  help: "Check your connection and try again.",
};

const FROM_A_NEWER_SERVER: UserMessage = {
  message: "This was refused",
  help: "Update Mohar, or contact your administrator.",
};

/** A callable's error in the app's own words. */
export function toFailure(error: unknown): Failure {
  if (error instanceof FirebaseError && error.code === "functions/unauthenticated") return UNAUTHENTICATED;
  const details = refused.safeParse(error).data?.details;
  if (!details) return UNCONFIRMED;
  const reason = details.reason as Reason;
  const words: UserMessage = refusals[reason] ?? FROM_A_NEWER_SERVER;
  return { reason, message: words.message, help: details.help ?? words.help };
}
