import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const here = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

const plain = ['.tsx', '.ts', '.mjs', '.js'];
const extensions = [...plain.map(extension => `.web${extension}`), ...plain, '.json'];
// React Native libraries ship JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;
// A browser keeps the journal under the page's address, so the port must never drift.
const address = { host: '127.0.0.1', port: 5173, strictPort: true };

export default defineConfig(({ mode }) => ({
  root: here('web'),
  publicDir: here('web/public'),
  base: './',
  plugins: [react()],
  define: { global: 'globalThis', __DEV__: String(mode === 'development') },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: {
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: { resolve: { extensions }, moduleTypes },
  },
  worker: { format: 'es' },
  build: {
    outDir: here('dist/web'),
    emptyOutDir: true,
    // One script, so that nothing is left to load once the page is offline.
    chunkSizeWarningLimit: 2000,
    rolldownOptions: { moduleTypes },
  },
  server: address,
  preview: address,
}));
