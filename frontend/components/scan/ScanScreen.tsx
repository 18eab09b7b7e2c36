import { CATEGORY_LABELS, type PhotoSlot } from '@thrift/core';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, Banner, ChipGroup, Screen, Text } from '@/components/ui';
import { useOffline } from '@/hooks/useOffline';
import { useScansLeft } from '@/hooks/useScansLeft';
import { renewalNote } from '@/services/daily-limit';
import { setDraftCategory, useDraft } from '@/store/draft';
import { useScanScreen } from '@/store/scan-screen';
import { AnalyzeButton } from './AnalyzeButton';
import { Slot } from './Slot';
import { SourceSheet } from './SourceSheet';

/** The default comes first, so that it is in sight. */
const { other, ...namedCategories } = CATEGORY_LABELS;
const CATEGORIES = { other, ...namedCategories };

export function ScanScreen(): ReactElement {
  const [choosing, setChoosing] = useState<PhotoSlot | null>(null);
  const category = useDraft((draft) => draft.category);
  const problem = useScanScreen((state) => state.problem);
  const offline = useOffline();
  const left = useScansLeft();

  return (
    <Screen
      inTabs
      topKey={offline || problem}
      title="Scan"
      titleAccessory={
        left !== null && <Badge label={`${left} ${left === 1 ? 'scan' : 'scans'} left today`} />
      }
      footer={<AnalyzeButton offline={offline} noScansLeft={left === 0} />}
    >
      <View className="-mt-3 grow gap-row">
        <Text variant="small" tone="muted">
          {left === 0 ? renewalNote(new Date()) : 'One photo works. A tag finds the brand.'}
        </Text>
        {offline ? (
          <Banner
            kind="warning"
            icon={WifiOff}
            title="Offline"
            message="Take photos now and analyze when you have a signal."
          />
        ) : (
          problem && <Banner kind="error" {...problem} />
        )}
        <Slot slot="item" onChoose={setChoosing} />
        <View className="flex-row gap-row">
          <Slot slot="tag" onChoose={setChoosing} />
          <Slot slot="detail" onChoose={setChoosing} />
        </View>
      </View>
      <ChipGroup scroll label="Category" options={CATEGORIES} value={category} onChange={setDraftCategory} />
      {choosing && <SourceSheet slot={choosing} onClose={() => setChoosing(null)} />}
    </Screen>
  );
}
