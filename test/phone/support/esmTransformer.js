const { transformSync } = require("esbuild");

/** A Jest transformer from plain ES modules to CommonJS. Babel is too slow for Firestore's 1 MB bundle. */
module.exports = {
  process: (source, sourcefile) => transformSync(source, { format: "cjs", sourcefile, sourcemap: true }),
};
