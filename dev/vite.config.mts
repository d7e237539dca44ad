import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

/** Libraries publish their own browser builds under these extensions. The app has no such file. */
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

const LIBRARIES_WITH_WORKLETS =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler|keyboard-controller)|@gorhom\/bottom-sheet|victory-native|@shopify\/react-native-skia)\//;

const GLOBALS = { __DEV__: 'true', global: 'globalThis' };

/** Runs the Babel plugin that Reanimated requires, as Metro does on the phone. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    async transform(code, id) {
      const [filename = id] = id.split('?');
      const hasWorklets = filename.includes('node_modules')
        ? LIBRARIES_WITH_WORKLETS.test(filename) && /worklet|reanimated|gesture/i.test(code)
        : code.includes('react-native-reanimated');
      if (!hasWorklets || !/\.[jt]sx?$/.test(filename)) {
        return null;
      }
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'] },
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true, disableSourceMaps: true }],
        ],
      });
      return { code: result?.code ?? code, map: null };
    },
  };
}

export default defineConfig({
  root: import.meta.dirname,
  cacheDir: '../node_modules/.vite',
  plugins: [createWorkletsPlugin()],
  define: GLOBALS,
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      plugins: [createWorkletsPlugin()],
      resolve: { extensions: EXTENSIONS },
      moduleTypes: { '.js': 'jsx' },
      transform: { define: GLOBALS },
    },
  },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    minify: false,
    rolldownOptions: { moduleTypes: { '.js': 'jsx' } },
  },
  server: { host: '127.0.0.1' },
});
