import { VERDICT_LABELS, verdictSchema, type SavedScan } from '@thrift/core';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, Button, Chip, Screen, TextField } from '@/components/ui';
import { EmptyState } from './EmptyState';
import { filterScans, type VerdictFilter } from './filter';
import { HistoryList } from './HistoryList';
import { countScans, StorageWarnings } from './StorageWarnings';

const FILTERS: VerdictFilter[] = ['all', ...verdictSchema.options];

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
      <View
        role="radiogroup"
        aria-label="Verdict"
        className="max-w-[18.5rem] flex-row flex-wrap justify-between gap-y-2"
      >
        {FILTERS.map((filter) => (
          <Chip
            key={filter}
            label={filter === 'all' ? 'All' : VERDICT_LABELS[filter]}
            selected={filter === verdict}
            onPress={() => setVerdict(filter)}
          />
        ))}
      </View>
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
