import { resolve } from 'node:path';
import { defineConfig, mergeConfig } from 'vite';
import app from '../../vite.config.mts';

export default defineConfig(env =>
  mergeConfig(app(env), {
    resolve: { alias: [{ find: /^\.\/main\.ts$/, replacement: resolve('dev/demo/main.ts') }] },
    build: { outDir: resolve('dist/demo') },
    // A browser keeps each port's storage apart, so the demo cannot touch a real journal.
    preview: { port: 5174 },
  }),
);
