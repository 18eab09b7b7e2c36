/** axios defaults a POST to URL-encoded, and Android refuses to send a form with that label. */
export const MULTIPART_HEADERS: Record<string, string> = { 'Content-Type': 'multipart/form-data' };
