import { existsSync } from "node:fs";
import path from "node:path";
import { LOOPBACK } from "./emulatorSettings";

// The headless shell comes first because it needs less CPU for each page.
const PROGRAM_NAMES = ["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome"];

function findChromium(): string {
  const folders = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = PROGRAM_NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name)));
  const found = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!found) throw new Error("Chromium is missing: put it on PATH, or set CHROMIUM_PATH to its program file.");
  return found;
}

/** Has Playwright drive the installed Chromium, which then makes no connections of its own. */
export const launchOptions = {
  executablePath: findChromium(),
  args: [
    "--disable-background-networking",
    "--disable-component-update",
    "--disable-gpu",
    "--disable-quic",
    "--disable-sync",
    `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK}`,
    "--no-first-run",
  ],
};
