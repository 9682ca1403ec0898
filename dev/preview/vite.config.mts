import { transformAsync } from '@babel/core';
import path from 'node:path';
import { defineConfig, type Plugin } from 'vite';

const previewDirectory = import.meta.dirname;
const port = Number(process.env.PREVIEW_PORT ?? 5173);

// Libraries ship their browser implementations as `.web.*` files. The app has none.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// React Native libraries publish JSX in `.js` files.
const MODULE_TYPES = { '.js': 'jsx' } as const;

const WORKLET_LIBRARY_PATTERN =
  /node_modules\/react-native-(reanimated|worklets|gesture-handler|draggable-flatlist)\/.*\.[jt]sx?$/;
const PROJECT_SOURCE_PATTERN = /^(?!.*node_modules).*\.tsx?$/;

/** Without this Babel plugin, animations and gestures do nothing and report no error. */
function compileWorklets(): Plugin {
  return {
    name: 'compile-worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: [WORKLET_LIBRARY_PATTERN, PROJECT_SOURCE_PATTERN],
        code: /worklet|react-native-(reanimated|gesture-handler)/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'],
          },
          plugins: ['react-native-worklets/plugin'],
        });
        return result?.code ? { code: result.code, map: result.map } : null;
      },
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: previewDirectory,
  // Two previews that run at once would overwrite each other's optimised dependencies.
  cacheDir: path.join(previewDirectory, `../../node_modules/.vite/${port}`),
  clearScreen: false,
  plugins: [compileWorklets()],
  define: { global: 'globalThis', __DEV__: JSON.stringify(mode === 'development') },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
  optimizeDeps: {
    rolldownOptions: {
      moduleTypes: MODULE_TYPES,
      resolve: { extensions: EXTENSIONS },
      plugins: [compileWorklets()],
    },
  },
  build: {
    outDir: path.join(previewDirectory, '../../build/preview'),
    emptyOutDir: true,
    // React Navigation warns about minified component names.
    minify: false,
    chunkSizeWarningLimit: 10_000,
    rolldownOptions: {
      moduleTypes: MODULE_TYPES,
      checks: { moduleLevelDirective: false, bundlerTimings: false },
      input: ['index.html', 'phone.html'].map(page => path.join(previewDirectory, page)),
    },
  },
  server: {
    host: '127.0.0.1',
    port,
    strictPort: true,
    proxy: {
      '/api/': {
        target: process.env.API_PROXY_TARGET ?? 'http://127.0.0.1:3000',
        rewrite: requestPath => requestPath.replace(/^\/api/, ''),
      },
    },
  },
  preview: { port },
}));
