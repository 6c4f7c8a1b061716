import { FirebaseError } from "firebase/app";
import { refusals, type UserMessage } from "../../domain/refusals";

const INCORRECT = { message: "Incorrect e-mail or password" };

const messagesByCode: Record<string, UserMessage> = {
  "auth/invalid-credential": INCORRECT,
  "auth/wrong-password": INCORRECT,
  "auth/user-not-found": INCORRECT,
  "auth/invalid-email": INCORRECT,
  "auth/user-disabled": refusals["no-access"],
  "auth/too-many-requests": { message: "Too many attempts", help: "Wait a few minutes, or reset your password." },
  "auth/network-request-failed": {
    message: "Could not reach the server",
    help: "Check your connection and try again.",
  },
};

export const toSignInFailure = (error: unknown): UserMessage =>
  (error instanceof FirebaseError ? messagesByCode[error.code] : undefined) ?? {
    message: "That did not work",
    help: "Try again. If it keeps failing, contact your administrator.",
  };
