import { fileURLToPath } from 'node:url';

// On a phone, Metro evaluates a module at its first use. This does the like for the browser.
const AREA_LIST =
  /\/src\/screens\/(customer\/\w+|account|onboarding)\/screens\.js$/;
const SCREEN_IMPORT = /^import (\w+) from .+$/gm;
const FIRST_SCREEN = 'Home';
const LOADER = fileURLToPath(new URL('laterScreen.js', import.meta.url));

/** Rewrites each area's list so that only Home is in the first download. */
export const laterScreensPlugin = () => ({
  name: 'later-screens',
  transform(code, id) {
    if (!AREA_LIST.test(id)) {
      return null;
    }
    const deferred = code.replace(SCREEN_IMPORT, (line, name) =>
      name === FIRST_SCREEN
        ? line
        : `const ${name} = laterScreen(loadArea, '${name}');`,
    );
    return `import { laterScreen } from ${JSON.stringify(LOADER)};
      const loadArea = () => import('./screens.js?whole');
      ${deferred}`;
  },
});
