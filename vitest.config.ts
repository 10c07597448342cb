import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['**/*.test.ts'],
    // Jest runs *.native.test.* under the React Native presets.
    exclude: ['**/node_modules/**', '**/*.native.test.ts'],
    setupFiles: ['test/support/seedFastCheck.ts'],
    unstubEnvs: true,
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
