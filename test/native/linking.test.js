import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { test } from 'node:test';
import { expect } from 'expect';
import { reactNative, read, root, scratchFolder } from './project.js';

const { dependencies, project } = JSON.parse(
  (await reactNative(['config'])).stdout,
);

// The installed packages that hold native code, wherever npm has put them.
const nativePackages = Object.entries(
  JSON.parse(read('package-lock.json')).packages,
)
  .filter(([path, { optional }]) => path !== '' && !optional)
  .map(([path]) => path)
  .filter(path => path !== 'node_modules/react-native')
  .filter(path =>
    readdirSync(join(root, path)).some(file => file.endsWith('.podspec')),
  );

test('every native library is installed once and autolinked', () => {
  expect(nativePackages).toContain('node_modules/react-native-maps');
  expect(
    Object.keys(dependencies)
      .map(name => `node_modules/${name}`)
      .sort(),
  ).toEqual([...nativePackages].sort());
});

test('every native library links on both platforms', () => {
  const halfLinked = Object.values(dependencies)
    .filter(({ platforms }) => !platforms.ios || !platforms.android)
    .map(({ name }) => name);
  expect(halfLinked).toEqual([]);
});

test('the command line finds both projects', () => {
  expect(project.android.applicationId).toBe('com.dispensarydelivery');
  expect(project.ios.sourceDir).toBe(join(root, 'ios'));
});

for (const platform of ['android', 'ios']) {
  test(`codegen covers every ${platform} library that has a spec`, async t => {
    const output = scratchFolder(t);
    await reactNative([
      'codegen',
      ...['--path', root, '--platform', platform, '--outputPath', output],
    ]);

    const specs = nativePackages
      .map(path => JSON.parse(read(`${path}/package.json`)).codegenConfig)
      .filter(config => config && !config.includesGeneratedCode)
      .map(config => config.name);
    const generated = readdirSync(output, { recursive: true }).map(path =>
      basename(path),
    );
    expect(specs).toContain('rnscreens');
    expect(
      specs.filter(spec => !generated.some(name => name.startsWith(spec))),
    ).toEqual([]);
  });
}
