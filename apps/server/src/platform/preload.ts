// For `node --import`, when the server runs from source. To learn a file's format, Node parses its
// package's package.json again for each import. Drizzle's is so large that this wastes much memory.
import { registerHooks } from 'node:module';

registerHooks({
  resolve(specifier, context, nextResolve) {
    const { parentURL = '' } = context;
    const withinDrizzle = /\/drizzle-orm\/.*\.js$/.test(parentURL) && specifier.startsWith('.');
    if (!withinDrizzle) return nextResolve(specifier, context);
    return { url: new URL(specifier, parentURL).href, format: 'module', shortCircuit: true };
  },
});
