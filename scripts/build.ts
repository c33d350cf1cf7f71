import { BUILD_NAMES, buildIfChanged } from './lib/builds.ts';

const asked = process.argv.slice(2);
const names = BUILD_NAMES.filter((name) => asked.length === 0 || asked.includes(name));
if (names.length < asked.length) {
  console.error(`Usage: npm run build -- [${BUILD_NAMES.join('] [')}]`);
  process.exit(2);
}

for (const result of await Promise.allSettled(names.map(buildIfChanged))) {
  if (result.status === 'rejected') {
    console.error((result.reason as Error).message);
    process.exitCode = 1;
  }
}
