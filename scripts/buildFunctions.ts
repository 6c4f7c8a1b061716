import { mkdirSync, writeFileSync } from "node:fs";
import { dirname } from "node:path";
import { parseArgs } from "node:util";
import { build, context, type BuildOptions, type Plugin } from "esbuild";

const { values: args } = parseArgs({
  options: {
    entry: { type: "string", default: "functions/src/index.ts" },
    outfile: { type: "string", default: "functions/build/index.js" },
    watch: { type: "boolean", default: false },
  },
});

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
  entryPoints: [args.entry],
  outfile: args.outfile,
  bundle: true,
  external: ["firebase-admin", "firebase-functions"],
  platform: "node",
  target: "node20",
  mainFields: ["module", "main"],
  sourcemap: true,
  write: false,
  plugins: [keepLastGoodBundle],
};

const done = args.watch ? context(options).then((bundler) => bundler.watch()) : build(options);

// esbuild has already printed the reason.
done.catch(() => process.exit(1));
