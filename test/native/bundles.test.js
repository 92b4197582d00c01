import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { expect } from 'expect';
import { reactNative, root, run, scratchFolder } from './project.js';

const HERMESC = join(
  root,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);
const BYTECODE_MAGIC = 'c61fbc03c103191f';

const bundleRelease = (platform, output, env) =>
  reactNative(
    [
      'bundle',
      ...['--platform', platform, '--dev', 'false', '--minify', 'false'],
      ...['--entry-file', 'index.js', '--bundle-output', output],
      ...['--sourcemap-output', `${output}.map`],
    ],
    env,
  );

for (const [platform, mapsKey] of [
  ['android', 'maps-key-of-this-test'],
  ['ios', ''],
]) {
  test(`the ${platform} release bundle builds and compiles to Hermes bytecode`, async t => {
    const bundle = join(scratchFolder(t), 'main.js');
    await bundleRelease(platform, bundle, {
      API_URL: `https://${platform}.example.com/`,
      GOOGLE_MAPS_API_KEY: mapsKey,
    });

    const code = readFileSync(bundle, 'utf8');
    const [, settings] = code.match(/globalThis\.buildSettings=(\{.*?\});/);
    expect(JSON.parse(settings)).toEqual({
      apiUrl: `https://${platform}.example.com`,
      hasMapsKey: mapsKey !== '',
    });

    const { sources } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
    const files = sources.map(source => source.replace(root, ''));
    expect(files).toContain('App.js');
    const notForPhones =
      /^(server|test|web)\/|^src\/.*\.web\.js$|node_modules\/(luxon|react-native-web)\//;
    expect(files.filter(file => notForPhones.test(file))).toEqual([]);

    const bytecode = `${bundle}.hbc`;
    await run(HERMESC, ['-emit-binary', '-O', '-w', '-out', bytecode, bundle]);
    expect(readFileSync(bytecode).toString('hex', 0, 8)).toBe(BYTECODE_MAGIC);
  });
}

for (const address of ['', 'http://api.example.com']) {
  test(`a release bundle is refused when API_URL is "${address}"`, async t => {
    const bundle = join(scratchFolder(t), 'main.js');
    await expect(
      bundleRelease('android', bundle, { API_URL: address }),
    ).rejects.toThrow('needs API_URL to be an https address');
  });
}
