import { expect, test } from '@playwright/test';
import { resolveConfig } from 'vite';

// A browser keeps the journal under the page's address, so another port would show an empty one.
for (const [command, configFile, server, port] of [
  ['web', 'vite.config.mts', 'preview', 5173],
  ['web:dev', 'vite.config.mts', 'server', 5173],
  ['demo', 'dev/demo/vite.config.mts', 'preview', 5174],
]) {
  test(`npm run ${command} serves on loopback only, and always on port ${port}`, async () => {
    const config = await resolveConfig({ configFile }, 'serve');
    expect(config[server]).toMatchObject({ host: '127.0.0.1', port, strictPort: true });
  });
}
