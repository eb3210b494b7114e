/** Builds the app for browsers, and the office page. */
import path from 'node:path';
import { defineConfig, transformWithOxc } from 'vite';

const SHIPS_JSX = /node_modules\/react-native-(dropdown-picker|reanimated)\//;

const jsxInJsFiles = {
  name: 'jsx-in-js-files',
  enforce: 'pre',
  transform(code, id) {
    const isOurs = !id.startsWith('\0') && !path.relative('.', id).includes('node_modules');
    if (!id.endsWith('.js') || !(isOurs || SHIPS_JSX.test(id))) return null;
    return transformWithOxc(code, id, { lang: 'jsx', jsx: { runtime: 'automatic' } });
  },
};

export default defineConfig({
  plugins: [jsxInJsFiles],
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions: ['.web.js', '.js', '.mjs', '.json'],
  },
  define: { global: 'globalThis', __DEV__: 'false' },
  logLevel: 'warn',
  build: {
    chunkSizeWarningLimit: 2000,
    rolldownOptions: {
      input: ['index.html', 'office/index.html'],
      // Libraries mark files 'use client', which means nothing without server components.
      onLog: (level, log, print) => log.code === 'MODULE_LEVEL_DIRECTIVE' || print(level, log),
    },
  },
});
