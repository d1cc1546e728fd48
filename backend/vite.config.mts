import { defineConfig } from 'vite';

/** Bundles the server with its dependencies, so that dist/ runs without node_modules. */
export default defineConfig({
  ssr: { noExternal: true },
  build: {
    ssr: 'backend/main.ts',
    target: 'node20',
    outDir: 'dist/server',
    rolldownOptions: {
      // Optional native add-ons of ws, which works without them.
      external: ['bufferutil', 'utf-8-validate'],
      output: { entryFileNames: 'main.mjs' },
    },
  },
});
