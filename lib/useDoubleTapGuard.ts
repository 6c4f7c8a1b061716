import { useElapsed } from "./useElapsed";

const DOUBLE_TAP_MS = 400;

/** True just after mounting, when a tap can only be the second half of the double tap that opened the view. */
export const useDoubleTapGuard = () => !useElapsed(DOUBLE_TAP_MS);
