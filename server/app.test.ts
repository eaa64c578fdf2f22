import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildApp } from './app';

const folder = mkdtempSync(join(tmpdir(), 'web-'));
let app;

beforeAll(async () => {
  mkdirSync(join(folder, 'assets'));
  writeFileSync(join(folder, 'index.html'), 'the page');
  writeFileSync(join(folder, 'assets/app-1234.js'), 'script '.repeat(1000));
  app = await buildApp(folder);
});

afterAll(() => rmSync(folder, { recursive: true }));

test.each(['/', '/premium', '/result/7b0f6f0e?from=link'])(
  '%s is the page, checked afresh each time',
  async url => {
    const { statusCode, body, headers } = await app.inject(url);
    expect([statusCode, body]).toEqual([200, 'the page']);
    expect(headers['cache-control']).toContain('max-age=0');
  },
);

test('a script is compressed and cached for good', async () => {
  const { headers } = await app.inject({
    url: '/assets/app-1234.js',
    headers: { 'accept-encoding': 'gzip' },
  });
  expect(headers).toMatchObject({
    'content-encoding': 'gzip',
    'cache-control': expect.stringContaining('immutable'),
  });
});

test.each([
  ['GET', '/assets/old.js'],
  ['POST', '/premium'],
])('%s %s is a 404 that nobody caches', async (method, url) => {
  const { statusCode, headers } = await app.inject({ method, url });
  expect([statusCode, headers['cache-control']]).toEqual([404, undefined]);
});
