import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import { showNotice } from '@/store/notice';

const reportFailure = (): void =>
  showNotice("That page couldn't be opened. Check that a browser is installed.");

/** Opens a page in the browser sheet over the app. */
export function openPage(url: string): void {
  openBrowserAsync(url).catch(reportFailure);
}

/** Hands a page to the system, which picks the site's own app or the default browser, with its sign-ins. */
export function openPageOutside(url: string): void {
  Linking.openURL(url).catch(reportFailure);
}
