import tailwindcss from '@tailwindcss/vite';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  plugins: [react(), tailwindcss()],
  build: {
    // The default, "assets", is the address of the Assets page.
    assetsDir: 'static',
    // These change less often than the console, so browsers keep them across releases.
    rolldownOptions: {
      output: { codeSplitting: { groups: [{ name: 'react', test: /node_modules[\\/]react-(dom|router)/ }] } },
    },
  },
});
