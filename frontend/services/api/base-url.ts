import Constants from 'expo-constants';

const devServerHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';

/** In development the backend runs on the same computer as the Expo dev server. */
export const BASE_URL: string = process.env.EXPO_PUBLIC_API_URL || `http://${devServerHost}:3000`;
