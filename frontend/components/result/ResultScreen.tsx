import type { SavedScan } from '@thrift/core';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { MarketTable } from '@/components/markets/MarketTable';
import { SearchSheet } from '@/components/search/SearchSheet';
import { Screen, Text } from '@/components/ui';
import { useKeyboardOpen } from '@/hooks/useKeyboardOpen';
import { goBack } from '@/services/routes';
import { useHistory } from '@/store/history';
import { Identity } from './Identity';
import { ItemFacts } from './ItemFacts';
import { ProfitPanel } from './ProfitPanel';
import { Reasons } from './Reasons';
import { ResultActions } from './ResultActions';
import { ResultFooter } from './ResultFooter';
import { ResultWarnings } from './ResultWarnings';
import { TypingBar } from './TypingBar';
import { VerdictCard } from './VerdictCard';

/** On a shorter screen the photo gives way, so that the price field still shows without scrolling. */
const COMPACT_BELOW_HEIGHT = 640;

export function ResultScreen({ scan }: { scan: SavedScan }): ReactElement {
  const [editingSearch, setEditingSearch] = useState(false);
  const compact = useWindowDimensions().height < COMPACT_BELOW_HEIGHT;
  const unsaved = useHistory((state) => state.unsavedIds.includes(scan.id));
  const typingPrice = useKeyboardOpen() && !editingSearch;

  return (
    <Screen
      canvas
      topKey={unsaved}
      onBack={() => goBack()}
      actions={<ResultActions scan={scan} />}
      footer={
        typingPrice ? (
          <TypingBar scan={scan} />
        ) : (
          <ResultFooter scan={scan} onEditSearch={() => setEditingSearch(true)} />
        )
      }
    >
      <View className="gap-row">
        <Identity scan={scan} compact={compact} />
        <ResultWarnings scan={scan} unsaved={unsaved} />
        <VerdictCard scan={scan} compact={compact} />
        <Text variant="caption" tone="muted" className="-my-1 text-center">
          An estimate, not a guaranteed sale price.
        </Text>
        <ProfitPanel scan={scan} />
      </View>
      <ItemFacts scan={scan} />
      <Reasons scan={scan} />
      <MarketTable scan={scan} />
      {editingSearch && <SearchSheet scan={scan} onClose={() => setEditingSearch(false)} />}
    </Screen>
  );
}
