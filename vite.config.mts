import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const here = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

const plain = ['.tsx', '.ts', '.mjs', '.js'];
const extensions = [...plain.map(extension => `.web${extension}`), ...plain, '.json'];
// React Native libraries ship JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;
// Separate scripts compile side by side. All load at the start, since the page may then go offline.
const groups = [
  'zod',
  'react-dom',
  'react-native-web',
  'react-navigation',
  'react-native-vector-icons',
].map(name => ({ name, test: new RegExp(`node_modules.@?${name}`) }));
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
    rolldownOptions: { moduleTypes, output: { codeSplitting: { groups } } },
  },
  server: address,
  preview: address,
}));
