import react from '@vitejs/plugin-react';
import { defineConfig, type UserConfig } from 'vite';

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js'];

const server: UserConfig = {
  build: { outDir: 'dist/server', rolldownOptions: { output: { entryFileNames: '[name].mjs' } } },
};

const webApp = (mode: string): UserConfig => ({
  root: 'web',
  plugins: [react()],
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions: [...EXTENSIONS.map(extension => `.web${extension}`), ...EXTENSIONS, '.json'],
  },
  build: {
    outDir: '../dist/web',
    emptyOutDir: true,
    chunkSizeWarningLimit: 900,
    license: { fileName: 'licences/libraries.md' },
  },
});

export default defineConfig(({ mode, isSsrBuild }) => (isSsrBuild ? server : webApp(mode)));
