import type { PhotoSlot } from '@thrift/core';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Badge, IconButton, Photo } from '@/components/ui';
import { colors } from '@/constants/theme';
import { setDraftPhoto, useDraft } from '@/store/draft';
import { useScanScreen } from '@/store/scan-screen';
import { EmptyExtraSlot, EmptyItemSlot } from './EmptySlot';
import { SLOT_GUIDES } from './slots';

interface SlotProps {
  slot: PhotoSlot;
  onChoose(slot: PhotoSlot): void;
}

export function Slot({ slot, onChoose }: SlotProps): ReactElement {
  const photo = useDraft((draft) => draft.photos[slot]);
  const preparing = useScanScreen((state) => state.preparing.includes(slot));
  const { name } = SLOT_GUIDES[slot];
  const isItem = slot === 'item';
  const corners = isItem ? 'rounded-hero' : 'rounded-card';
  const Empty = isItem ? EmptyItemSlot : EmptyExtraSlot;

  return (
    <View className={isItem ? 'min-h-32 grow' : 'min-h-[92px] flex-1'}>
      {preparing ? (
        <View className={`grow justify-center bg-input ${corners}`}>
          <ActivityIndicator aria-label={`Preparing ${slot} photo`} color={colors.primary} />
        </View>
      ) : photo === undefined ? (
        <Empty slot={slot} onPress={() => onChoose(slot)} />
      ) : (
        <View className={`grow justify-between ${isItem ? 'p-2' : 'p-0.5'}`}>
          <Photo name={photo} label={`${name} photo`} className={`absolute inset-0 ${corners}`} />
          <View className="flex-row p-1.5">
            <Badge label={name} />
          </View>
          <View className="flex-row justify-end">
            <IconButton
              label={`Replace ${slot} photo`}
              icon={RefreshCw}
              onPhoto
              onPress={() => onChoose(slot)}
            />
            <IconButton
              label={`Remove ${slot} photo`}
              icon={X}
              onPhoto
              onPress={() => setDraftPhoto(slot, null)}
            />
          </View>
        </View>
      )}
    </View>
  );
}
