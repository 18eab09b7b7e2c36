import type { SavedScan } from '@thrift/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Badge, Photo, Sheet, Text, TextLink } from '@/components/ui';
import { ROUTES } from '@/services/routes';

function vintageBadge({ vintageLabel }: SavedScan): string {
  if (!vintageLabel) return 'Vintage';
  return /vintage/i.test(vintageLabel) ? vintageLabel : `Vintage · ${vintageLabel}`;
}

export function Identity({ scan, compact }: { scan: SavedScan; compact: boolean }): ReactElement {
  const [viewing, setViewing] = useState(false);
  return (
    <View className="flex-row items-start gap-3.5">
      {!compact && (
        <Pressable
          role="button"
          aria-label="View photos"
          onPress={() => setViewing(true)}
          className="active:opacity-70"
        >
          <Photo name={scan.photoUris[0]} className="h-[76px] w-[76px] rounded-card" />
        </Pressable>
      )}
      <View className="flex-1 self-center">
        <Text role="heading" variant="heading" numberOfLines={compact ? 2 : 3}>
          {scan.title}
        </Text>
        <View className="-mb-2.5 -mt-1 flex-row flex-wrap items-center gap-x-2.5">
          {scan.isVintage && (
            <View className="mb-1 mt-2 max-w-full">
              <Badge gold label={vintageBadge(scan)} />
            </View>
          )}
          <TextLink label="Not right? Fix it" onPress={() => router.navigate(ROUTES.fix(scan.id))} />
        </View>
      </View>
      {viewing && (
        <Sheet title="Your photos" onClose={() => setViewing(false)}>
          <Text selectable>{scan.title}</Text>
          {scan.photoUris.map((name, index) => (
            <Photo
              key={name}
              name={name}
              label={`Photo ${index + 1}`}
              fit="contain"
              className="aspect-square w-full rounded-card"
            />
          ))}
        </Sheet>
      )}
    </View>
  );
}
