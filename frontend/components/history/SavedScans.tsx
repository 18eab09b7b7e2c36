import { VERDICT_LABELS, type SavedScan } from '@thrift/core';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, Button, ChipGroup, Screen, TextField } from '@/components/ui';
import { EmptyState } from './EmptyState';
import { filterScans, type VerdictFilter } from './filter';
import { HistoryList } from './HistoryList';
import { countScans, StorageWarnings } from './StorageWarnings';

const FILTERS: Record<VerdictFilter, string> = { all: 'All', ...VERDICT_LABELS };

export function SavedScans({ scans }: { scans: SavedScan[] }): ReactElement {
  const [query, setQuery] = useState('');
  const [verdict, setVerdict] = useState<VerdictFilter>('all');
  const matches = filterScans(scans, query, verdict);
  const count = (matches.length < scans.length ? `${matches.length} of ` : '') + countScans(scans.length);
  const showAll = (): void => {
    setQuery('');
    setVerdict('all');
  };

  const header = (
    <View className="gap-row pb-section">
      <TextField
        hideLabel
        label="Search scans"
        placeholder="Title, brand or category"
        icon={Search}
        value={query}
        onChangeText={setQuery}
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        enterKeyHint="search"
      />
      <ChipGroup label="Verdict" options={FILTERS} value={verdict} onChange={setVerdict} />
      <StorageWarnings />
    </View>
  );
  const empty = (
    <EmptyState icon={Search} title="No matching scans" message="Try fewer words or another verdict.">
      <Button label="Show all scans" variant="outline" onPress={showAll} />
    </EmptyState>
  );

  return (
    <Screen inTabs scroll={false} title="History" titleAccessory={<Badge label={count} />}>
      <HistoryList scans={matches} header={header} empty={empty} />
    </Screen>
  );
}
