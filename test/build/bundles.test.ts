import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { describe, test } from "node:test";
import { PROJECT_ID } from "../../dev/emulatorSettings";
import { firstAdmin, SAMPLE_PASSWORD, sampleLogins } from "../../dev/sample/logins";

function appBundle(platform: string) {
  const folder = `dist/_expo/static/js/${platform}`;
  const scripts = readdirSync(folder).filter((name) => name.endsWith(".js"));
  return {
    name: platform,
    files: scripts.map((name) => path.join(folder, name)),
    sourceRoot: ".",
    expected: ["index.ts", "app/", "domain/"],
  };
}

const functionsBundle = {
  name: "functions",
  files: ["functions/build/index.js"],
  sourceRoot: "functions/build",
  expected: ["functions/src/index.ts", "domain/"],
};

/** The files that went into a bundle, by its source map, as paths from the repository's root. */
function sourcesOf(file: string, sourceRoot: string): string[] {
  const { sources } = JSON.parse(readFileSync(`${file}.map`, "utf8"));
  return sources.map((source: string) => path.join(sourceRoot, source));
}

const devOnlyTexts = [SAMPLE_PASSWORD, PROJECT_ID, ...[firstAdmin, ...sampleLogins].map((login) => login.email)];

for (const { name, files, sourceRoot, expected } of [...["web", "android", "ios"].map(appBundle), functionsBundle]) {
  describe(`the ${name} bundle`, () => {
    const sources = files.flatMap((file) => sourcesOf(file, sourceRoot));

    test("is built from the production entry", () => {
      const absent = expected.filter((start) => !sources.some((source) => source.startsWith(start)));
      assert.deepEqual(absent, []);
    });

    test("includes no file from dev/ or test/, and no unit test", () => {
      const strays = sources.filter((source) => /^(dev|test)\/|\.test\.tsx?$/.test(source));
      assert.deepEqual(strays, []);
    });

    test("holds no sample login and doesn't name the development project", () => {
      const code = files.map((file) => readFileSync(file, "utf8")).join("\n");
      const leaked = devOnlyTexts.filter((text) => code.includes(text));
      assert.deepEqual(leaked, []);
    });
  });
}
