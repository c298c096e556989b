import { build } from 'esbuild';

// A deploy uploads the functions directory alone, so the bundle includes src/domain and every library
// except the two that functions/package.json installs.
void build({
  entryPoints: ['functions/src/index.ts'],
  outfile: 'functions/lib/index.js',
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: ['firebase-admin', 'firebase-functions'],
  logLevel: 'warning',
});
