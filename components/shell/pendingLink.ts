import { addEventListener, createURL } from "expo-linking";
import { router, usePathname } from "expo-router";
import { useEffect, useRef, type RefObject } from "react";

const RECORD_PATH = /^\/(nfa|request)\/(?!new$)[^/]+$/;

/** Holds the path to open after sign-in. While Sign-in is showing, no navigator is mounted to follow a link. */
export function usePendingLink(isSignedIn: boolean) {
  const pathRef = useRef<string | null>(null);
  useEffect(() => {
    if (isSignedIn) return;
    const subscription = addEventListener("url", ({ url }) => {
      const prefix = createURL("/").replace(/\/+$/, "");
      if (url.startsWith(prefix)) pathRef.current = url.slice(prefix.length).replace(/^\/*/, "/");
    });
    return () => subscription.remove();
  }, [isSignedIn]);
  return pathRef;
}

/** Mounted beside the navigator. Opens the pending path, then keeps the open record pending in case the sign-in ends. */
export function PendingLinkOpener({ pathRef }: { pathRef: RefObject<string | null> }) {
  const pathname = usePathname();

  useEffect(() => {
    if (pathRef.current) router.navigate(pathRef.current);
  }, [pathRef]);

  useEffect(() => {
    pathRef.current = RECORD_PATH.test(pathname) ? pathname : null;
  }, [pathRef, pathname]);

  return null;
}
