import assert from "node:assert/strict";
import { readFileSync, statSync } from "node:fs";
import { test } from "node:test";

const MAX_ANDROID_BYTES = 5_600_000;

test("the Android code and assets stay within their size budget", (t) => {
  const { bundle, assets } = JSON.parse(readFileSync("dist/metadata.json", "utf8")).fileMetadata.android;
  const paths = new Set<string>([bundle, ...assets.map((asset) => asset.path)]);

  const byteCount = [...paths].reduce((total, path) => total + statSync(`dist/${path}`).size, 0);

  t.diagnostic(`${byteCount} bytes`);
  assert.ok(byteCount <= MAX_ANDROID_BYTES, `${byteCount} bytes exceed ${MAX_ANDROID_BYTES}`);
});
