import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { test } from "node:test";
import "../../dev/pointAtEmulators";
import { REGION } from "../../domain/region";
import firebaseConfig from "../../firebase.json";

/** Loads a module in a process of its own, and gives the region of each function that it exports. */
function loadRegions(cwd: string, module: string, nodeOptions: string[] = []): Record<string, string> {
  const program = `JSON.stringify(Object.entries(require("${module}")).map(([name, f]) => [name, String(f.__endpoint.region)]))`;
  const printed = execFileSync(process.execPath, [...nodeOptions, "--print", program], { cwd, encoding: "utf8" });
  return Object.fromEntries(JSON.parse(printed));
}

test("the uploaded folder installs and loads alone, with every function in the app's region", (t) => {
  const { source, ignore } = firebaseConfig.functions;
  const copy = mkdtempSync(path.join(tmpdir(), "mohar-functions-"));
  t.after(() => rmSync(copy, { recursive: true }));
  cpSync(source, copy, { recursive: true, filter: (file) => !ignore.includes(path.basename(file)) });
  execFileSync("npm", ["install", "--prefer-offline", "--no-audit", "--no-fund"], { cwd: copy, stdio: "pipe" });

  const regions = loadRegions(copy, ".");

  assert.deepEqual(regions, loadRegions(source, "./src/index.ts", ["--require", "tsx/cjs"]));
  assert.deepEqual(new Set(Object.values(regions)), new Set([REGION]));
});

test("the database is created in the functions' region", () => {
  assert.equal(firebaseConfig.firestore.location, REGION);
});
