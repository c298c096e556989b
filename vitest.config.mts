import path from 'node:path';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: {
    alias: {
      '@': path.resolve('src'),
      '@functions': path.resolve('functions/src'),
      '@dev': path.resolve('dev'),
      '@test': path.resolve('test'),
    },
  },
  cacheDir: '.cache/vitest',
  test: {
    setupFiles: ['test/support/vitestSetup.ts'],
    // Long enough for an emulator's cold start on a busy two-core machine.
    testTimeout: 90_000,
    hookTimeout: 90_000,
    expect: { poll: { timeout: 45_000, interval: 100 } },
    maxWorkers: 2,
    projects: [
      { extends: true, test: { name: 'unit', include: ['{src,functions/src,scripts,dev,plugins}/**/*.test.ts'] } },
      { extends: true, test: { name: 'rules', include: ['test/rules/**/*.test.ts'], isolate: false } },
      { extends: true, test: { name: 'functions', include: ['test/functions/**/*.test.ts'], isolate: false } },
    ],
  },
});
