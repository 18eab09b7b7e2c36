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
    <View className={isItem ? 'min-h-40 grow' : 'min-h-[104px] flex-1'}>
      {preparing ? (
        <View className={`grow justify-center bg-input ${corners}`}>
          <ActivityIndicator aria-label={`Preparing ${slot} photo`} color={colors.primary} />
        </View>
      ) : photo === undefined ? (
        <Empty slot={slot} onPress={() => onChoose(slot)} />
      ) : (
        <View className={`grow justify-between gap-1 ${isItem ? 'p-3' : 'p-2'}`}>
          <Photo name={photo} label={`${name} photo`} className={`absolute inset-0 ${corners}`} />
          <View className="flex-row">
            <Badge label={name} />
          </View>
          <View className="flex-row justify-end gap-2">
            <IconButton
              label={`Replace ${slot} photo`}
              icon={RefreshCw}
              className="bg-surface"
              onPress={() => onChoose(slot)}
            />
            <IconButton
              label={`Remove ${slot} photo`}
              icon={X}
              className="bg-surface"
              onPress={() => setDraftPhoto(slot, null)}
            />
          </View>
        </View>
      )}
    </View>
  );
}
