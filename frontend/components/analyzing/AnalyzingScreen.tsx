import { Redirect } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Photo, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useScanRun } from '@/hooks/useScanRun';
import { goToScan, ROUTES } from '@/services/routes';
import { useDraft } from '@/store/draft';
import { Elapsed } from './Elapsed';
import { Stages } from './Stages';

export function AnalyzingScreen(): ReactElement {
  // Read once: success clears the draft. The address alone never spends a scan; only a tap on Analyze does.
  const [{ photos, sent }] = useState(useDraft.getState);
  return photos.item && sent ? <Analyzing photo={photos.item} /> : <Redirect href={ROUTES.scan} />;
}

function Analyzing({ photo }: { photo: string }): ReactElement {
  const { progress, failure, retry } = useScanRun();
  const { top, bottom } = useSafeAreaInsets();

  return (
    <View
      className="flex-1 bg-primary"
      style={{ paddingTop: top, paddingBottom: Math.max(bottom, space.screen) }}
    >
      <StatusBar style="light" />
      <ScrollView contentContainerClassName="grow items-center justify-center gap-7 p-screen">
        <View className="rounded-[30px] border-2 border-gold p-1">
          <Photo
            name={photo}
            label="Item photo"
            className={`rounded-hero ${failure ? 'h-28 w-28' : 'h-44 w-44'}`}
          />
        </View>
        {failure ? (
          <View accessible role="alert" aria-live="polite" className="max-w-full gap-3">
            <Text variant="verdict" tone="surface" className="text-center">
              {failure.code === 'timeout' ? 'The scan timed out' : "The scan didn't finish"}
            </Text>
            <Text tone="surface" className="text-center">
              {failure.message}
            </Text>
            <Text variant="small" tone="on-primary-muted" className="text-center">
              Your photos are kept, and this item counts as one scan however often you try.
            </Text>
          </View>
        ) : (
          <>
            <View className="gap-1">
              <Text role="heading" variant="title" tone="surface" className="text-center">
                Analyzing
              </Text>
              <Elapsed />
            </View>
            <Stages progress={progress} />
          </>
        )}
      </ScrollView>
      <View className="gap-row px-screen pt-2">
        {failure && <Button label="Retry" icon={RefreshCw} variant="gold" onPress={retry} />}
        <Button label={failure ? 'Back to photos' : 'Cancel'} variant="onPrimary" onPress={goToScan} />
      </View>
    </View>
  );
}
