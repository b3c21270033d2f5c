import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

// Libraries ship their browser builds as .web.js files.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

export default defineConfig(({mode}) => ({
  root: `${import.meta.dirname}/browser`,
  cacheDir: `${import.meta.dirname}/../node_modules/.vite`,
  plugins: [react()],
  define: {
    __DEV__: JSON.stringify(mode !== 'production'),
    global: 'globalThis',
  },
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions,
    tsconfigPaths: true,
  },
  optimizeDeps: {
    exclude: ['@op-engineering/op-sqlite', '@sqlite.org/sqlite-wasm'],
    rolldownOptions: {resolve: {extensions}},
  },
  worker: {
    format: 'es',
    rolldownOptions: {external: [/opsqlite-web-wasm-asset/]},
  },
  build: {
    outDir: `${import.meta.dirname}/../build/browser`,
    emptyOutDir: true,
    chunkSizeWarningLimit: 1500,
  },
}));
