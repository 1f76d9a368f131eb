import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

// `.web.js` selects the browser files that the rendering libraries publish themselves.
const extensions = ['.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// react-native-toast-message and react-native-reanimated publish JSX in `.js` files.
const moduleTypes = { '.js': 'jsx' } as const;

/** Runs the worklets Babel plugin, which records the dependencies of `useAnimatedStyle`. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: { include: /\.[jt]sx?$/, exclude: /\/\.vite\// },
        code: /react-native-reanimated|['"]worklet['"]/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.ts')
              ? ['typescript']
              : ['typescript', 'jsx'],
          },
          plugins: ['react-native-worklets/plugin'],
        });
        return result?.code ? { code: result.code, map: result.map } : null;
      },
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [createWorkletsPlugin()],
  define: {
    __DEV__: JSON.stringify(mode !== 'production'),
    global: 'globalThis',
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: {
    rolldownOptions: {
      moduleTypes,
      resolve: { extensions },
      plugins: [createWorkletsPlugin()],
    },
  },
  build: {
    emptyOutDir: true,
    minify: false,
    rolldownOptions: {
      moduleTypes,
      input: ['index.html', 'preview/index.html', 'controller/index.html'].map(
        pagePath => `${import.meta.dirname}/${pagePath}`,
      ),
    },
  },
  server: { host: '127.0.0.1', strictPort: true },
}));
