import path from 'node:path';
import type {Connect, InlineConfig, Plugin} from 'vite';
import {getOrigin, type StackSettings} from '../stackSettings';
import {handleDevApiRequest} from './devApi';

/** `live` reloads on edits. The others serve a build of React's named mode. */
export type PreviewMode = 'live' | 'development' | 'production';

interface PreviewOptions {
  settings: StackSettings;
  mode: PreviewMode;
  listenHost: string;
  runDirectory: string;
}

// The `.web` extensions select libraries' own browser files. The app has none.
const EXTENSIONS = [
  '.web.js',
  '.web.ts',
  '.web.tsx',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];
const MODULE_TYPES = {'.js': 'jsx'} as const;

const createDevApiPlugin = (settings: StackSettings): Plugin => {
  const addRoutes = ({middlewares}: {middlewares: Connect.Server}) => {
    middlewares.use('/dev-api', (request, response, next) => {
      handleDevApiRequest(settings, request, response).catch(next);
    });
  };
  return {
    name: 'dev-api',
    configureServer: addRoutes,
    configurePreviewServer: addRoutes,
  };
};

/** Blocks outside requests, such as the image that Firestore loads after a failure. */
const getContentSecurityPolicy = (settings: StackSettings) =>
  [
    "default-src 'self' 'unsafe-inline' 'wasm-unsafe-eval' blob: data:",
    ...(['auth', 'firestore', 'functions'] as const).map(server =>
      getOrigin(settings, server),
    ),
  ].join(' ');

export const startPreviewServer = async ({
  settings,
  mode,
  listenHost,
  runDirectory,
}: PreviewOptions): Promise<{close(): Promise<void>}> => {
  // Vite is published as an ES module only.
  const vite = await import('vite');
  const {default: createReactPlugin} = await import('@vitejs/plugin-react');
  const isProduction = mode === 'production';
  const serverOptions = {
    host: listenHost,
    port: settings.ports.preview,
    strictPort: true,
    headers: {
      // Stops Vite from compressing the bundle again for each page load.
      'Content-Encoding': 'identity',
      'Content-Security-Policy': getContentSecurityPolicy(settings),
    },
  };
  const config: InlineConfig = {
    configFile: false,
    root: 'dev/browser',
    cacheDir: path.resolve(runDirectory, 'node_modules/.vite'),
    logLevel: 'error',
    plugins: [createReactPlugin(), createDevApiPlugin(settings)],
    define: {
      __DEV__: !isProduction,
      global: 'globalThis',
      'process.env.NODE_ENV': JSON.stringify(
        isProduction ? 'production' : 'development',
      ),
      STACK_ADDRESS: {host: settings.host, ports: settings.ports},
    },
    resolve: {
      alias: {'react-native': 'react-native-web'},
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: {extensions: EXTENSIONS},
        moduleTypes: MODULE_TYPES,
      },
    },
    build: {
      outDir: path.resolve(runDirectory, 'preview'),
      emptyOutDir: true,
      // React Navigation warns about minified component names in development.
      minify: isProduction,
      rolldownOptions: {
        input: ['index.html', 'workbench.html'].map(page =>
          path.resolve('dev/browser', page),
        ),
        moduleTypes: MODULE_TYPES,
      },
    },
    server: {...serverOptions, fs: {allow: [path.resolve()]}},
    preview: serverOptions,
  };

  if (mode === 'live') {
    return (await vite.createServer(config)).listen();
  }
  await vite.build(config);
  return vite.preview(config);
};
