/** The server that served the page. */
export const apiUrl = window.location.origin;
