import path from 'node:path';
import { transformAsync } from '@babel/core';
import { HOST, portsAt } from '../emulators/project.js';

const ROOT = path.resolve(import.meta.dirname, '../..');
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.json'];

// These are published with JSX or with worklets, which Metro would compile.
const UNCOMPILED = /node_modules\/(@gorhom|react-native-(reanimated|worklets|gesture-handler|keyboard|toast))/;

const compile = () => ({
  name: 'jsx-and-worklets',
  enforce: 'pre',
  transform: async (source, id) => {
    const [filename] = id.split('?');
    const isOurs = !filename.includes('/node_modules/');
    if (!filename.endsWith('.js') || filename.startsWith('\0') || !(isOurs || UNCOMPILED.test(filename))) {
      return null;
    }
    const { code, map } = await transformAsync(source, {
      filename,
      configFile: false,
      babelrc: false,
      sourceMaps: isOurs,
      plugins: [
        ['@babel/plugin-transform-react-jsx', { runtime: 'automatic' }],
        ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
      ],
    });
    return { code, map };
  },
});

// The app's own source in a browser. The one alias is the renderer; every stand-in is handed in by main.js.
const previewConfig = ({ portOffset, development }) => {
  const address = { host: HOST, port: portsAt(portOffset).preview, strictPort: true };
  const define = { __DEV__: String(development), global: 'globalThis' };

  return {
    configFile: false,
    envDir: false,
    root: import.meta.dirname,
    cacheDir: path.join(ROOT, 'node_modules/.vite'),
    logLevel: 'error',
    plugins: [compile()],
    define: { ...define, 'import.meta.env.PORT_OFFSET': portOffset },
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions: EXTENSIONS },
    optimizeDeps: {
      rolldownOptions: { plugins: [compile()], resolve: { extensions: EXTENSIONS }, transform: { define } },
    },
    build: { outDir: path.join(ROOT, `.cache/preview-${address.port}`), emptyOutDir: true },
    server: { ...address, fs: { allow: [ROOT] } },
    preview: address,
  };
};

export default previewConfig;
