// Metro keeps whatever a package exports, and Mediabunny allows no deeper import. The app's video
// files need a third of it, so esbuild bundles that third for Metro to use in its place.
const { existsSync, mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');
const { buildSync } = require('esbuild');

const SOURCE = join(__dirname, 'src/lib/videoFiles');
const OUTPUT = join(__dirname, 'node_modules/.mediabunny');

const { outputFiles } = buildSync({
  entryPoints: [join(SOURCE, 'mediabunny.ts'), join(SOURCE, 'mediabunny.web.ts')],
  outdir: OUTPUT,
  bundle: true,
  format: 'esm',
  target: 'es2022',
  write: false,
});
mkdirSync(OUTPUT, { recursive: true });
for (const { path, text } of outputFiles) {
  // Another build may be reading it.
  if (!existsSync(path) || readFileSync(path, 'utf8') !== text) writeFileSync(path, text);
}

/** Undefined for any other import. */
exports.resolveMediabunny = ({ originModulePath }, name, platform) => {
  if (name !== './mediabunny' || dirname(originModulePath) !== SOURCE) return undefined;
  const file = platform === 'web' ? 'mediabunny.web.js' : 'mediabunny.js';
  return { type: 'sourceFile', filePath: join(OUTPUT, file) };
};
