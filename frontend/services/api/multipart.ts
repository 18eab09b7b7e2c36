/** Without this axios labels the form as URL-encoded, and Android refuses to send it. */
export const MULTIPART_HEADERS: Record<string, string> = { 'Content-Type': 'multipart/form-data' };
