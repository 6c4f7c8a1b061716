import type { Page, Request, Route } from "@playwright/test";
import { ports } from "../../../dev/emulatorSettings";

export const matchEmulators =
  (...names: (keyof typeof ports)[]) =>
  (url: URL) =>
    names.some((name) => url.port === String(ports[name]));

const isWarmUp = (request: Request) => "warmUp" in request.postDataJSON().data;

/** Intercepts only the next call to the callable. A warm-up is no call. */
export async function interceptNextCall(page: Page, callableName: string, handler: (route: Route) => unknown) {
  let hasIntercepted = false;
  await page.context().route(`**/${callableName}`, (route) => {
    if (hasIntercepted || isWarmUp(route.request())) return route.fallback();
    hasIntercepted = true;
    return handler(route);
  });
}

/** Fails the next call in the app but keeps its request in flight. Returns the function that delivers it. */
export async function delayNextRequest(page: Page, callableName: string) {
  let request: Request;
  await interceptNextCall(page, callableName, (route) => {
    request = route.request();
    return route.abort();
  });
  return () => page.request.fetch(request);
}

/** Holds each query whose request contains `text` until the returned function is called. */
export async function holdQueries(page: Page, text: string) {
  let release: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.context().route("**/documents:runQuery*", async (route) => {
    if (route.request().postData().includes(text)) await released;
    await route.continue();
  });
  return release;
}

export const waitForCall = (page: Page, callableName: string) =>
  page.waitForRequest((request) => request.url().endsWith(`/${callableName}`) && !isWarmUp(request));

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
