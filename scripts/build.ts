import { BUILD_NAMES, buildIfChanged } from './lib/builds.ts';
import { bundleServer } from './lib/bundle.ts';

const NAMES = ['server', ...BUILD_NAMES] as const;

const asked = process.argv.slice(2);
const names = NAMES.filter((name) => asked.length === 0 || asked.includes(name));
if (names.length < asked.length) {
  console.error(`Usage: npm run build -- [${NAMES.join('] [')}]`);
  process.exit(2);
}

const builds = names.map((name) =>
  name === 'server' ? bundleServer('shipped') : buildIfChanged(name),
);
for (const result of await Promise.allSettled(builds)) {
  if (result.status === 'rejected') {
    console.error((result.reason as Error).message);
    process.exitCode = 1;
  }
}
