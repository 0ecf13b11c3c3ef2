import { build } from 'esbuild';
import { root } from './run.js';

export default {
  title: 'the virtual house',
  inputs: ['apps/demo/src/**', 'packages/*/src/**'],
  output: 'apps/demo/dist',
  async build(folder) {
    await build({
      absWorkingDir: root,
      entryPoints: {
        index: 'apps/demo/src/house/index.html',
        icon: 'apps/demo/src/house/icon.svg',
        house: 'apps/demo/src/house/main.tsx',
        'host-ports': 'apps/demo/src/host-ports/main.ts',
      },
      outdir: folder,
      loader: { '.html': 'copy', '.svg': 'copy', '.woff2': 'file' },
      bundle: true,
      minify: true,
      target: 'es2022',
      logLevel: 'warning',
    });
  },
};
