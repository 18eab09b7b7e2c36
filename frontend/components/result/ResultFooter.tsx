import { ebaySoldUrl, toSearchQuery, type SavedScan } from '@thrift/core';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { openPage } from '@/services/links';
import { ScanNextButton } from './ScanNextButton';

interface ResultFooterProps {
  scan: SavedScan;
  onEditSearch(): void;
}

export function ResultFooter({ scan, onEditSearch }: ResultFooterProps): ReactElement {
  const query = toSearchQuery(scan.searchQuery);
  return (
    <View className="-mb-3">
      <View className="flex-row gap-2">
        <Button
          label="Search eBay sold"
          icon={Search}
          className="flex-1"
          onPress={() => openPage(ebaySoldUrl(query))}
        />
        <ScanNextButton scanId={scan.id} />
      </View>
      <Pressable
        role="button"
        aria-label={`Edit search: ${query}`}
        onPress={onEditSearch}
        className="min-h-touch flex-row items-center justify-center gap-2 active:opacity-60"
      >
        <Text variant="small" tone="muted" numberOfLines={1} className="shrink">
          “{query}”
        </Text>
        <Text variant="smallStrong" tone="primary" className="underline">
          Edit
        </Text>
      </Pressable>
    </View>
  );
}
