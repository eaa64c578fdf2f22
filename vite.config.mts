import react from '@vitejs/plugin-react';
import { defineConfig, type UserConfig } from 'vite';

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js'];
const WEB_TWINS_FIRST = [...EXTENSIONS.map(extension => `.web${extension}`), ...EXTENSIONS, '.json'];

const server: UserConfig = {
  build: { outDir: 'dist/server', rolldownOptions: { output: { entryFileNames: '[name].mjs' } } },
};

const webApp = (mode: string): UserConfig => ({
  root: 'web',
  plugins: [react()],
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
  optimizeDeps: { rolldownOptions: { resolve: { extensions: WEB_TWINS_FIRST } } },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions: WEB_TWINS_FIRST,
  },
  build: {
    outDir: '../dist/web',
    emptyOutDir: true,
    chunkSizeWarningLimit: 900,
    license: { fileName: 'licences/libraries.md' },
  },
});

export default defineConfig(({ mode, isSsrBuild }) => (isSsrBuild ? server : webApp(mode)));
