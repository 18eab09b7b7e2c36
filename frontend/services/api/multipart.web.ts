/** The browser sets the type itself, with the boundary. */
export const MULTIPART_HEADERS: Record<string, string> = {};
