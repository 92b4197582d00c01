import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import subsetFont from 'subset-font';

const SOURCES = fileURLToPath(new URL('../src', import.meta.url));
const LIBRARY = dirname(
  createRequire(import.meta.url).resolve(
    '@react-native-vector-icons/material-design-icons/package.json',
  ),
);

/** The glyphs whose names the app's code quotes, each with its outlined twin. */
function usedGlyphs() {
  const code = readdirSync(SOURCES, { recursive: true })
    .filter(name => name.endsWith('.js'))
    .map(name => readFileSync(join(SOURCES, name), 'utf8'))
    .join();
  const quoted = new Set(code.match(/(?<=['"])[a-z\d-]+(?=['"])/g));
  const all = JSON.parse(
    readFileSync(join(LIBRARY, 'glyphmaps/MaterialDesignIcons.json')),
  );
  return Object.entries(all).filter(
    ([name]) => quoted.has(name) || quoted.has(name.replace(/-outline$/, '')),
  );
}

/** Ships only the icons in use: the whole font is 1.3 MB. */
export function iconsPlugin() {
  const glyphs = usedGlyphs();
  const characters = String.fromCodePoint(
    ...glyphs.map(([, codePoint]) => codePoint),
  );
  return {
    name: 'used-icons',
    enforce: 'pre',
    load(id) {
      // The page's CSS loads the font. The library's own loader would keep all of react-native-web in the build.
      if (id.endsWith('dynamicLoading/asset-registry.js')) {
        return 'export const getAssetByID = () => undefined;';
      }
      return id.endsWith('MaterialDesignIcons.json')
        ? JSON.stringify(Object.fromEntries(glyphs))
        : null;
    },
    async transform(css, id) {
      if (!id.endsWith('page.css')) {
        return null;
      }
      const font = await subsetFont(
        readFileSync(join(LIBRARY, 'fonts/MaterialDesignIcons.ttf')),
        characters,
        { targetFormat: 'woff2' },
      );
      const source = `url(data:font/woff2;base64,${font.toString('base64')})`;
      return `${css}\n@font-face { font-family: MaterialDesignIcons; src: ${source}; }`;
    },
  };
}
