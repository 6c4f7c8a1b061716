import type { User as Account } from "firebase/auth";
import type { Firestore } from "firebase/firestore";
import pRetry from "p-retry";
import { hasAccess } from "../../domain/access";
import type { User } from "../../domain/model";
import { watchOne } from "../reading/documentListener";
import { isPermissionDenied } from "../reading/firestore";

interface Watcher {
  onViewer: (viewer: User) => void;
  onDenied: () => void;
  onFailure: () => void;
}

const TOKEN_RETRY_OPTIONS = { retries: 100, minTimeout: 300, maxTimeout: 30_000 };

/** Follows the user's own document. The server sets claims a moment after it, so the token is renewed until it agrees. */
export function watchAccess(liveDb: Firestore, account: Account, watcher: Watcher): () => void {
  let controller = new AbortController();

  async function publishViewer(user: User, signal: AbortSignal, forceRefresh: boolean) {
    const { claims } = await account.getIdTokenResult(forceRefresh);
    const roles = user.roles.filter((role) => Array.isArray(claims.roles) && claims.roles.includes(role));
    if (signal.aborted) return;
    if (roles.length > 0) watcher.onViewer({ ...user, roles });
    if (roles.length < user.roles.length) throw new Error("The token lacks a role");
  }

  function handleUser(user: User | null) {
    controller.abort();
    controller = new AbortController();
    const { signal } = controller;
    if (!user || !hasAccess(user)) return watcher.onDenied();
    pRetry((attempt) => publishViewer(user, signal, attempt > 1), { ...TOKEN_RETRY_OPTIONS, signal }).catch(() => {
      if (!signal.aborted) watcher.onFailure();
    });
  }

  // The rules deny a user their own document once their sign-in has been ended.
  const handleFailure = (error: unknown) => (isPermissionDenied(error) ? watcher.onDenied() : watcher.onFailure());

  const unsubscribe = watchOne(liveDb, ["users", account.uid], handleUser, handleFailure);
  return () => {
    controller.abort();
    unsubscribe();
  };
}
