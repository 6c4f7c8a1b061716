import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import type { User } from "../../domain/model";
import { userFields } from "../../domain/schemas/admin";
import { announce } from "../announce";
import { useServices, type Services } from "../backend/services";
import { call } from "../commands/call";
import { readOne } from "../reading/firestore";
import { sendPasswordMail } from "../session/passwordMail";
import { useViewer } from "../session/viewer";

/** A save without changes writes no document, but makes the server bring the Auth account up to date. */
async function syncAccount({ db, functions }: Services, id: string) {
  const user = await readOne(db, ["users", id]);
  await call(functions, "setUpUser", {
    id,
    version: user?.version,
    opId: randomUUID(),
    fields: userFields.parse(user),
  });
}

/** Mails a link to set the password to the user passed to `mutate`, and reports the result in a toast. */
export function usePasswordLink() {
  const services = useServices();
  const viewerId = useViewer().id;

  async function sendLink({ id, email }: Pick<User, "id" | "email">) {
    // Auth reports success for an address that it does not know yet. An admin who has changed their own is signed out.
    if (id !== viewerId) await syncAccount(services, id);
    await sendPasswordMail(services.auth, email);
  }

  return useMutation({
    mutationFn: sendLink,
    onSuccess: (_result, { email }) => announce(`Password link sent to ${email}`),
    onError: () => announce("Could not send the password link. Send it from the user's page.", "error"),
  });
}
