import { buildIfChanged, PAGES } from './lib/builds.ts';
import { bundleServer } from './lib/bundle.ts';

const SHIPPED = ['server', ...PAGES] as const;
const NAMES = [...SHIPPED, 'phone'] as const;

const asked = process.argv.slice(2);
const names = asked.length === 0 ? SHIPPED : NAMES.filter((name) => asked.includes(name));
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
