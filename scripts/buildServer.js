// Bundles the `geyser` command. Packages stay outside it, as the dependencies in package.json.
const {build} = require('esbuild');

const {ROOT, main} = require('./run');

main(() =>
  build({
    absWorkingDir: ROOT,
    entryPoints: ['server/cli/main.ts'],
    outfile: 'dist/geyser.js',
    bundle: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
    banner: {js: '#!/usr/bin/env node'},
  }),
);
