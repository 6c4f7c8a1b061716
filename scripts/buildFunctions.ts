import { mkdirSync, writeFileSync } from "node:fs";
import { dirname } from "node:path";
import { build, context, type BuildOptions, type Plugin } from "esbuild";

// Left to itself, esbuild deletes the bundle when a rebuild fails, from under whatever is running it.
const keepLastGoodBundle: Plugin = {
  name: "keep-last-good-bundle",
  setup(bundler) {
    bundler.onEnd(({ outputFiles = [] }) => {
      for (const { path, contents } of outputFiles) {
        mkdirSync(dirname(path), { recursive: true });
        writeFileSync(path, contents);
      }
    });
  },
};

// Only functions/ is uploaded, so domain/ and its libraries go into the bundle.
const options: BuildOptions = {
  entryPoints: ["functions/src/index.ts"],
  outfile: "functions/build/index.js",
  bundle: true,
  external: ["firebase-admin", "firebase-functions"],
  platform: "node",
  target: "node20",
  mainFields: ["module", "main"],
  sourcemap: true,
  write: false,
  plugins: [keepLastGoodBundle],
};

const done = process.argv.includes("--watch") ? context(options).then((bundler) => bundler.watch()) : build(options);

// esbuild has already printed the reason.
done.catch(() => process.exit(1));
