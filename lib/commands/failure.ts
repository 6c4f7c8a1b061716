import { FirebaseError } from "firebase/app";
import * as z from "zod";
import { refusals, type Reason, type UserMessage } from "../../domain/refusals";

export interface Failure extends UserMessage {
  /**
   * A refusal's reason, or "unconfirmed" if no reply came, or "superseded" if the server stored an earlier input than
   * the present one.
   */
  reason: Reason | "unconfirmed" | "superseded";
}

const refusalErrorSchema = z.object({
  details: z.object({ reason: z.string(), help: z.string().nullish() }),
});

export const UNCONFIRMED: Failure = {
  reason: "unconfirmed",
  message: "Could not confirm that this was saved",
  help: "Mohar is checking. You can try again: it cannot be recorded twice.",
};

export const NOT_RECEIVED: Failure = {
  ...UNCONFIRMED,
  help: "The server does not have it yet. Try again: it cannot be recorded twice.",
};

export const NOT_SAVED: Failure = {
  reason: "unconfirmed",
  message: "This was not saved",
  help: "Check your connection and try again.",
};

export const SUPERSEDED: Failure = {
  reason: "superseded",
  message: "Your earlier attempt went through",
  help: "What you changed after it has not been saved.",
};

// When a token refresh fails, the SDK sends the call without a token.
const UNAUTHENTICATED: Failure = {
  reason: "unconfirmed",
  message: "Could not verify your sign-in",
  help: "Check your connection and try again.",
};

const UNKNOWN_REFUSAL: UserMessage = {
  message: "This was refused",
  help: "Update Mohar, or contact your administrator.",
};

/** Maps a callable's error to its message for the user. */
export function toFailure(error: unknown): Failure {
  if (error instanceof FirebaseError && error.code === "functions/unauthenticated") return UNAUTHENTICATED;
  const details = refusalErrorSchema.safeParse(error).data?.details;
  if (!details) return UNCONFIRMED;
  const reason = details.reason as Reason;
  const userMessage: UserMessage = refusals[reason] ?? UNKNOWN_REFUSAL;
  return { reason, message: userMessage.message, help: details.help ?? userMessage.help };
}

export const isRefusal = (failure: Failure | null) =>
  failure !== null && failure.reason !== "unconfirmed" && failure.reason !== "superseded";
