/** The backend serves the web build, so the default is the page's own origin. */
export const BASE_URL: string = process.env.EXPO_PUBLIC_API_URL ?? '';
