// Gestures need no root in a browser, which keeps their library out of the first load.
export { Fragment as default } from 'react';
