import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { startApp } from '@/services/startup';

void SplashScreen.preventAutoHideAsync();

/** Holds the splash screen until the fonts and the stored data are in. */
export function useAppReady(): boolean {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    void Promise.allSettled([
      loadAsync({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold }),
      startApp(),
    ]).then(() => setReady(true));
  }, []);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  return ready;
}
