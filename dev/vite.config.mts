import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.jsx',
  '.json',
];

/** Some libraries ship JSX in .js files. */
const MODULE_TYPES = { '.js': 'jsx' } as const;

const WORKLET_SOURCES =
  /\/(src|node_modules\/(react-native-(reanimated|worklets|gesture-handler|reorderable-list)|@gorhom|@likashefqet))\/.*\.[jt]sx?$/;

/** Without this transform, animation and dragging fail silently. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    async transform(code, id) {
      if (
        !WORKLET_SOURCES.test(id) ||
        !/worklet|reanimated|gesture/i.test(id + code)
      ) {
        return null;
      }
      const result = await transformAsync(code, {
        filename: id,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: {
          plugins: id.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'],
        },
        plugins: ['react-native-worklets/plugin'],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  };
}

export default defineConfig(({ mode }) => {
  const define = {
    global: 'globalThis',
    __DEV__: String(mode !== 'production'),
  };
  return {
    root: import.meta.dirname,
    cacheDir: '../node_modules/.vite',
    plugins: [createWorkletsPlugin()],
    define,
    oxc: { jsx: { runtime: 'automatic' } },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        moduleTypes: MODULE_TYPES,
        transform: { define },
        plugins: [createWorkletsPlugin()],
      },
    },
    build: {
      chunkSizeWarningLimit: 4000,
      rolldownOptions: { moduleTypes: MODULE_TYPES },
    },
  };
});
