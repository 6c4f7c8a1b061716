import type { Page, Route } from "@playwright/test";
import { ports } from "../../../dev/emulatorSettings";

export const matchEmulators =
  (...names: (keyof typeof ports)[]) =>
  (url: URL) =>
    names.some((name) => url.port === String(ports[name]));

/** Intercepts only the next call to the callable. */
export const interceptNextCall = (page: Page, callableName: string, handler: (route: Route) => unknown) =>
  page.context().route(`**/${callableName}`, handler, { times: 1 });

/** Lets the server commit, then drops its response. */
export async function dropResponse(route: Route) {
  await route.fetch();
  await route.abort();
}

/** Leaves the request pending indefinitely. */
export function hangRequest() {}

/** Restarts the app without a connection. Its own files still load, as they would from a phone's storage. */
export async function restartOffline(page: Page) {
  const appOrigin = new URL(page.url()).origin;
  await page.context().route(`${appOrigin}/**`, async (route) => route.fulfill({ response: await route.fetch() }));
  // Chromium treats a fulfilled page as a public site, which needs this permission to reach the emulators.
  await page.context().grantPermissions(["local-network-access"]);
  await page.context().setOffline(true);
  await page.reload();
}
