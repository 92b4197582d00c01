// A browser has no model or app version to tell, and the library is a tenth of the first download.
export const describeDevice = () => ({ model: 'Browser' });
