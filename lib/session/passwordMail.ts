import { FirebaseError } from "firebase/app";
import { sendPasswordResetEmail, type Auth } from "firebase/auth";

/** Mails a link to set a password. It succeeds for an unknown address too, so as not to tell who has an account. */
export async function sendPasswordMail(auth: Auth, email: string): Promise<void> {
  await sendPasswordResetEmail(auth, email).catch((error: unknown) => {
    if (!(error instanceof FirebaseError && error.code === "auth/user-not-found")) throw error;
  });
}
