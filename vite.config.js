/** Builds the app for browsers, and the office page. */
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { defineConfig, transformWithOxc } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

const SHIPS_JSX = /node_modules\/react-native-dropdown-picker\//;

const jsxInJsFiles = {
  name: 'jsx-in-js-files',
  enforce: 'pre',
  transform(code, id) {
    const isOurs = !id.startsWith('\0') && !path.relative('.', id).includes('node_modules');
    if (!id.endsWith('.js') || !(isOurs || SHIPS_JSX.test(id))) return null;
    return transformWithOxc(code, id, { lang: 'jsx', jsx: { runtime: 'automatic' } });
  },
};

const OFFICE_DIR = `${path.resolve('office').replaceAll(path.sep, '/')}/`;

/** A script's folder decides whether phones keep it: they keep only the top one. */
function scriptName({ moduleIds }) {
  if (moduleIds.some((id) => id.includes('/maplibre-gl/'))) return 'assets/map/[name]-[hash].js';
  if (moduleIds.some((id) => id.startsWith(OFFICE_DIR))) return 'assets/office/[name]-[hash].js';
  return 'assets/[name]-[hash].js';
}

const icon = (pixels, purpose) => ({
  src: `/icons/${purpose}-${pixels}.png`,
  sizes: `${pixels}x${pixels}`,
  type: 'image/png',
  purpose,
});

/**
 * Gives each file that the worker keeps its checksum. The browser then refuses any other answer,
 * such as a proxy's login page, and the version in hand stays in force.
 */
const withChecksums = (outDir) => (entries) => ({
  manifest: entries.map((entry) => {
    const bytes = readFileSync(path.resolve(outDir, entry.url));
    return { ...entry, integrity: `sha384-${createHash('sha384').update(bytes).digest('base64')}` };
  }),
});

const installable = VitePWA({
  // device/offlineCopy.web.js registers the worker, and chooses when a new version takes over.
  injectRegister: false,
  includeManifestIcons: false,
  manifest: {
    id: '/',
    name: 'Lawn Care Crew',
    short_name: 'Lawn Crew',
    description: "A lawn-care crew's route, photos and notes, with or without signal",
    display: 'standalone',
    orientation: 'portrait',
    theme_color: '#0B1F4B',
    background_color: '#0B1F4B',
    icons: [icon(192, 'any'), icon(512, 'any'), icon(512, 'maskable')],
  },
  workbox: {
    globPatterns: ['index.html', 'assets/*.{js,png}'],
    // The worker answers for these files alone, so the API and the office always reach the server.
    navigateFallback: null,
    ignoreURLParametersMatching: [/./],
    inlineWorkboxRuntime: true,
  },
  integration: {
    configureOptions({ build }, { workbox }) {
      workbox.manifestTransforms = [withChecksums(build.outDir)];
    },
  },
});

/** VitePWA links every page to the app's manifest, but the office installs as itself. */
const officeManifest = {
  name: 'office-manifest',
  enforce: 'post',
  transformIndexHtml: {
    order: 'post',
    handler: (html, page) =>
      page.path.startsWith('/office/')
        ? html.replace('/manifest.webmanifest', '/office.webmanifest')
        : html,
  },
};

export default defineConfig({
  plugins: [jsxInJsFiles, installable, officeManifest],
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions: ['.web.js', '.js', '.mjs', '.json'],
  },
  define: { global: 'globalThis', __DEV__: 'false' },
  logLevel: 'warn',
  worker: {
    format: 'es',
    rolldownOptions: { output: { entryFileNames: scriptName, chunkFileNames: scriptName } },
  },
  build: {
    chunkSizeWarningLimit: 2000,
    rolldownOptions: {
      input: { app: 'index.html', office: 'office/index.html' },
      output: { entryFileNames: scriptName, chunkFileNames: scriptName },
      // Libraries mark files 'use client', which means nothing without server components.
      onLog: (level, log, print) => log.code === 'MODULE_LEVEL_DIRECTIVE' || print(level, log),
    },
  },
});
