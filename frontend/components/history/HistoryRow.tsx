import { VERDICT_LABELS, type SavedScan } from '@thrift/core';
import { router } from 'expo-router';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo, useRef, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Text } from '@/components/ui';
import { colors, radii } from '@/constants/theme';
import { formatUsd } from '@/services/format';
import { ROUTES } from '@/services/routes';
import { scanDay } from './scan-day';
import { ScanSummary } from './ScanSummary';

const ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface HistoryRowProps {
  scan: SavedScan;
  onAskDelete(scan: SavedScan): void;
}

function DeleteHint(): ReactElement {
  return (
    <View aria-hidden className="min-w-24 items-center justify-center gap-1 px-3">
      <Trash2 size={22} color={colors.skip} />
      <Text variant="captionStrong" tone="skip">
        Delete
      </Text>
    </View>
  );
}

/** A swipe asks to delete. So do a long press and a screen reader's action, for those who cannot swipe. */
export const HistoryRow = memo(function HistoryRow({ scan, onAskDelete }: HistoryRowProps): ReactElement {
  const swipeable = useRef<SwipeableMethods>(null);
  // Letting go of a swipe also counts as a press.
  const swiped = useRef(false);
  const label = [
    scan.title,
    formatUsd(scan.medianUsd),
    VERDICT_LABELS[scan.verdict],
    scanDay(scan.createdAt, new Date()),
  ];

  return (
    <Swipeable
      ref={swipeable}
      testID={`scan-${scan.id}`}
      overshootRight={false}
      containerStyle={{ borderRadius: radii.card }}
      renderRightActions={DeleteHint}
      onSwipeableOpenStartDrag={() => (swiped.current = true)}
      onSwipeableOpen={() => {
        swipeable.current?.close();
        onAskDelete(scan);
      }}
      onSwipeableClose={() => (swiped.current = false)}
    >
      <Pressable
        role="button"
        aria-label={label.join(', ')}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && onAskDelete(scan)}
        onPress={() => swiped.current || router.navigate(ROUTES.result(scan.id))}
        onLongPress={() => swiped.current || onAskDelete(scan)}
        className="flex-row flex-wrap items-center gap-row rounded-card border border-rule bg-surface p-3 active:bg-input"
      >
        <ScanSummary scan={scan} />
      </Pressable>
    </Swipeable>
  );
});
