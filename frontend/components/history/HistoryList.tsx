import { FlashList } from '@shopify/flash-list';
import type { SavedScan } from '@thrift/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTabBarSpace } from '@/hooks/useTabBarSpace';
import { DeleteScanDialog } from './DeleteScanDialog';
import { HistoryRow } from './HistoryRow';

interface HistoryListProps {
  scans: SavedScan[];
  /** Scrolls away with the rows, so that large text or a keyboard leaves room for them. */
  header: ReactElement;
  empty: ReactElement;
}

export function HistoryList({ scans, header, empty }: HistoryListProps): ReactElement {
  const [doomed, setDoomed] = useState<SavedScan | null>(null);
  const paddingBottom = useTabBarSpace();
  const close = (): void => setDoomed(null);

  return (
    <View className="flex-1">
      <FlashList
        data={scans}
        keyExtractor={(scan) => scan.id}
        renderItem={({ item }) => (
          // The key stops a recycled cell from handing its swipe to another scan.
          <View key={item.id} className="pb-row">
            <HistoryRow scan={item} onAskDelete={setDoomed} />
          </View>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        // Left on, this keeps the old top row in place and hides a new scan above it.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingBottom }}
      />
      {doomed && <DeleteScanDialog scan={doomed} onDeleted={close} onCancel={close} />}
    </View>
  );
}
