import type { PropsWithChildren } from "react";

/** The web build has no alerts, so `useAlerts` returns null there. */
export const AlertsProvider = ({ children }: PropsWithChildren) => children;
