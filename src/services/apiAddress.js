/**
 * The server's address, with no trailing slash. metro.config.cjs writes it
 * into the bundle from the build's API_URL.
 */
export const apiUrl = globalThis.buildSettings.apiUrl;
