import { test as base, expect, type BrowserContextOptions, type ConsoleMessage, type Page } from "@playwright/test";
import { ports } from "../../../dev/emulatorSettings";
import { connect } from "../../support/backend";
import { makeCompany, type Company, type Member } from "../../support/company";
import { trackFirestoreListeners } from "./listeners";
import { getButton, submitSignIn } from "./ui";

interface Fixtures {
  /** A company that no other test uses. */
  company: Company;
  /** Console errors that this test expects. Any other console error fails it. */
  allowedConsoleErrors: RegExp[];
  /** Opens `path` in a new browser context, with its own storage and session. */
  openApp: (path?: string, options?: BrowserContextOptions) => Promise<Page>;
  /** Like `openApp`, and signs `member` in. */
  openAs: (member: Pick<Member, "email">, path?: string, options?: BrowserContextOptions) => Promise<Page>;
}

/** Firestore's SDK logs this when it starts without a connection. */
export const FIRESTORE_UNREACHABLE = /Could not reach Cloud Firestore backend/;

/** Firestore Lite logs this for any read that gets no response, such as one that a reload aborts. */
const FIRESTORE_REQUEST_FAILED = /RPC_ERROR HTTP error has no status/;

// After a connection error, Firestore's transport loads this image from Google to test the network.
const CONNECTIVITY_PROBE = /\/cleardot\.gif/;

/** Chromium itself logs every 4xx response and failed request, which includes each refusal from a callable. */
function isBackendNetworkLog(message: ConsoleMessage): boolean {
  const { url } = message.location();
  const isBackendUrl = CONNECTIVITY_PROBE.test(url) || Object.values(ports).some((port) => url.includes(`:${port}/`));
  return isBackendUrl && message.text().startsWith("Failed to load resource");
}

export const test = base.extend<Fixtures>({
  company: async ({}, provide) => provide(await makeCompany(connect())),

  allowedConsoleErrors: async ({}, provide) => provide([FIRESTORE_REQUEST_FAILED]),

  openApp: async ({ browser, allowedConsoleErrors }, provide) => {
    const cleanups: (() => Promise<void>)[] = [];
    const errors: string[] = [];

    await provide(async (path = "/", options = {}) => {
      const context = await browser.newContext(options);
      const removeListeners = await trackFirestoreListeners(context);
      cleanups.push(async () => {
        await context.unrouteAll({ behavior: "ignoreErrors" });
        await context.close();
        await removeListeners();
      });
      context.on("weberror", (error) => errors.push(String(error.error())));
      context.on("console", (message) => {
        if (message.type() === "error" && !isBackendNetworkLog(message)) errors.push(message.text());
      });
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });

    const unexpectedErrors = errors.filter((error) => !allowedConsoleErrors.some((pattern) => pattern.test(error)));
    for (const cleanUp of cleanups) await cleanUp();
    expect(unexpectedErrors).toEqual([]);
  },

  openAs: async ({ openApp }, provide) =>
    provide(async (member, path, options) => {
      const page = await openApp(path, options);
      await submitSignIn(page, member.email);
      await expect(getButton(page, "Set or reset password")).toBeHidden();
      return page;
    }),
});

export { expect };
