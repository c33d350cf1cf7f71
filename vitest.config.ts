import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Loading the server afresh for each file would take longer than its tests.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'pure',
          include: [
            'packages/*/src/**/*.test.ts',
            'apps/console/src/**/*.test.ts',
            'scripts/**/*.test.ts',
            'apps/mobile/{src/lib,plugins}/**/*.test.ts',
          ],
        },
      },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['apps/server/src/**/*.test.ts'],
          setupFiles: 'apps/server/src/testing/each-file.ts',
          globalSetup: 'apps/server/src/testing/database.ts',
        },
      },
    ],
  },
});
