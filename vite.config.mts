import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// Libraries ship their browser versions as .web.js files. The app has none of its own.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

const libraryQuirks = {
  // react-native-toast-message ships JSX in .js files.
  moduleTypes: { '.js': 'jsx' as const },
  // The icon library names expo-font in a branch that never runs in a browser.
  external: ['expo-font'],
};

export default defineConfig(({ mode }) => ({
  root: 'dev/browser',
  plugins: [react()],
  define: { global: 'globalThis', __DEV__: mode === 'development' },
  resolve: {
    extensions,
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
  },
  optimizeDeps: {
    rolldownOptions: { ...libraryQuirks, resolve: { extensions } },
  },
  build: {
    outDir: '../../build/browser',
    emptyOutDir: true,
    chunkSizeWarningLimit: 2000,
    rolldownOptions: libraryQuirks,
  },
  server: { host: '127.0.0.1' },
  preview: { host: '127.0.0.1' },
}));
