import type { User as Account } from "firebase/auth";
import type { Firestore } from "firebase/firestore";
import pRetry from "p-retry";
import { hasAccess } from "../../domain/access";
import type { User } from "../../domain/model";
import { isPermissionDenied, watchOne } from "../reading/firestore";

interface Watcher {
  onViewer: (viewer: User) => void;
  onDenied: () => void;
  onFailure: () => void;
}

const UNTIL_IT_AGREES = { retries: 100, minTimeout: 300, maxTimeout: 30_000 };

/** Follows the user's own document. The server sets claims a moment after it, so the token is renewed until it agrees. */
export function watchAccess(db: Firestore, account: Account, watcher: Watcher): () => void {
  let latest = new AbortController();

  async function publish(user: User, signal: AbortSignal, renew: boolean) {
    const { claims } = await account.getIdTokenResult(renew);
    const roles = user.roles.filter((role) => Array.isArray(claims.roles) && claims.roles.includes(role));
    if (signal.aborted) return;
    if (roles.length > 0) watcher.onViewer({ ...user, roles });
    if (roles.length < user.roles.length) throw new Error("The token lacks a role");
  }

  function follow(user: User | null) {
    latest.abort();
    latest = new AbortController();
    const { signal } = latest;
    if (!user || !hasAccess(user)) return watcher.onDenied();
    pRetry((attempt) => publish(user, signal, attempt > 1), { ...UNTIL_IT_AGREES, signal }).catch(() => {
      if (!signal.aborted) watcher.onFailure();
    });
  }

  // The rules deny a user their own document once their sign-in has been ended.
  const handleFailure = (error: unknown) => (isPermissionDenied(error) ? watcher.onDenied() : watcher.onFailure());

  const stop = watchOne(db, ["users", account.uid], follow, handleFailure);
  return () => {
    latest.abort();
    stop();
  };
}
