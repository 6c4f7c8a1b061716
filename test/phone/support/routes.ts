import { readdirSync } from "node:fs";
import { join } from "node:path";

const APP_DIRECTORY = join(__dirname, "../../../app");

function listRouteFiles() {
  const names = readdirSync(APP_DIRECTORY, { recursive: true, encoding: "utf8" });
  return names.filter((name) => name.endsWith(".tsx")).map((name) => `./${name}`);
}

const loadRoute = (name: string) => jest.requireActual(join(APP_DIRECTORY, name));

/** The equivalent of Metro's `require.context("app")`, which Jest lacks. */
export const routeContext = Object.assign(loadRoute, { keys: listRouteFiles });
