import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { test } from 'node:test';

const env = { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };

for (const platform of ['android', 'ios']) {
  test(`the ${platform} release bundle builds, with no web twin and nothing from test/`, context => {
    const folder = mkdtempSync(join(tmpdir(), 'bundle-'));
    context.after(() => rmSync(folder, { recursive: true }));
    const [bundle, map] = [join(folder, 'main.js'), join(folder, 'main.map')];
    const options = ['--platform', platform, '--dev', 'false', '--entry-file', resolve('index.ts')];
    const outputs = ['--bundle-output', bundle, '--sourcemap-output', map];
    execFileSync(process.execPath, ['node_modules/expo/bin/cli', 'export:embed', ...options, ...outputs], {
      env,
      stdio: 'pipe',
    });

    const ownFiles = JSON.parse(readFileSync(map, 'utf8'))
      .sections.flatMap(section => section.map.sources)
      .filter(source => !source.includes('node_modules'))
      .map(source => source.slice(1));
    assert.ok(ownFiles.includes('src/ui/motion/Glide.tsx'), ownFiles.join('\n'));
    assert.deepEqual(
      ownFiles.filter(file => /\.web\.|\.test\.|^(test|bench)\//.test(file)),
      [],
    );
  });
}
