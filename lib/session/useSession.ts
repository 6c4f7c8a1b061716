import { onAuthStateChanged, signOut, type User as Account } from "firebase/auth";
import { useEffect, useState } from "react";
import type { User } from "../../domain/model";
import { clearAlerts } from "../alerts/backgroundTask";
import { useServices } from "../backend/services";
import { deleteSharedFiles } from "../device/sharing";
import { clearCopies } from "../storage/copies";
import { subscribeWithRetry } from "../subscribeWithRetry";
import { lastViewer } from "./lastViewer";
import { watchAccess } from "./watchAccess";

type Session =
  { stage: "starting" } | { stage: "signed-out" | "checking" | "denied" } | { stage: "signed-in"; viewer: User };

const RETRY_DELAY_MS = 5000;

export function useSession(): Session {
  const { auth, liveDb } = useServices();
  // Each is undefined until its first answer.
  const [account, setAccount] = useState<Account | null>();
  const [viewer, setViewer] = useState<User | null>();
  const [denied, setDenied] = useState(false);

  useEffect(() => {
    void lastViewer.get().then((last) => setViewer((known) => (known === undefined ? last : known)));
    return onAuthStateChanged(auth, (next) => {
      setAccount(next);
      if (next) setDenied(false);
      else setViewer(null);
    });
  }, [auth]);

  useEffect(() => {
    if (!account) return;
    return subscribeWithRetry((scheduleRetry) =>
      watchAccess(liveDb, account, {
        onViewer: (user) => {
          setViewer(user);
          void lastViewer.put(user);
        },
        onDenied: () => {
          setDenied(true);
          void signOut(auth);
        },
        onFailure: () => scheduleRetry(RETRY_DELAY_MS),
      }),
    );
  }, [auth, liveDb, account]);

  // An effect, so that it runs after the signed-in screens have gone and can save nothing more.
  useEffect(() => {
    if (account !== null) return;
    void lastViewer.clear();
    void clearCopies();
    void clearAlerts();
    deleteSharedFiles();
  }, [account]);

  if (viewer === undefined) return { stage: "starting" };
  if (viewer && (account === undefined || account?.uid === viewer.id)) return { stage: "signed-in", viewer };
  if (account) return { stage: "checking" };
  return { stage: denied ? "denied" : "signed-out" };
}
