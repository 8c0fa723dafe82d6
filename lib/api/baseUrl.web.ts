/** The server that served the page also serves the API. */
export const baseUrl = `${window.location.origin}/api`;
