import { defineConfig } from 'vitest/config';

const shared = { setupFiles: ['test/support/seedProperties.ts'], testTimeout: 120_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          ...shared,
          name: 'unit',
          include: ['{core,server,admin,dev,src,test}/**/*.test.ts'],
          exclude: ['**/node_modules/**', 'test/faults/**'],
        },
      },
      { test: { ...shared, name: 'faults', include: ['test/faults/**/*.test.ts'], fileParallelism: false } },
    ],
  },
});
