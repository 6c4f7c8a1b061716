import path from "node:path";
import { defineConfig } from "@playwright/test";
import { launchOptions } from "./dev/chromium";
import { LOOPBACK, PORT_OFFSET } from "./dev/emulatorSettings";
import "./dev/pointAtEmulators";

// With a folder and a port each, several runs can share a checkout. Expo reads a relative folder from dev/.
const webDir = path.resolve(__dirname, "dev", process.env.MOHAR_WEB_DIR ?? "out");
const port = process.env.MOHAR_WEB_PORT ?? 4173 + PORT_OFFSET;
const baseURL = `http://${LOOPBACK}:${port}`;

export default defineConfig({
  testMatch: "*.spec.ts",
  outputDir: `test-results/${port}`,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  workers: 2,
  reporter: "list",
  // The emulator starts a new process for each function's first call.
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    launchOptions,
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
  projects: [
    // These wipe the back end, so nothing may run beside them.
    { name: "empty", testDir: "test/browser/empty", workers: 1 },
    // Each of these makes its own people and departments.
    { name: "company", testDir: "test/browser", testIgnore: "**/browser/empty/**", fullyParallel: true },
  ],
  webServer: {
    command: `npx sirv "${webDir}" --single --quiet --host ${LOOPBACK} --port ${port}`,
    url: baseURL,
  },
});
