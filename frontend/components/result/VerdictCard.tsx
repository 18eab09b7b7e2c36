import { VERDICT_LABELS, type SavedScan } from '@thrift/core';
import { useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Text, VerdictChip } from '@/components/ui';
import { formatUsd } from '@/services/format';
import { markVerdict } from '@/services/haptics';
import { ConfidenceMeter } from './ConfidenceMeter';
import { RangeBar } from './RangeBar';
import { payAdvice } from './wording';

/** Longer amounts than this drop a size, to stay on one line of a small phone with large text. */
const LONG_AMOUNT = 7;

export function VerdictCard({ scan, compact }: { scan: SavedScan; compact: boolean }): ReactElement {
  const { verdict } = scan;
  const spoken = `Verdict: ${VERDICT_LABELS[verdict]}`;
  const median = formatUsd(scan.medianUsd);

  const shown = useRef(verdict);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(spoken);
    if (shown.current !== verdict) markVerdict();
    shown.current = verdict;
  }, [verdict, spoken]);

  return (
    <View className={`items-center rounded-hero bg-primary px-4 ${compact ? 'py-3' : 'gap-1 py-4'}`}>
      <View accessible role="status" aria-label={spoken}>
        <VerdictChip large verdict={verdict} />
      </View>
      <Text variant="bodyStrong" tone="gold" className="mt-1 text-center">
        {payAdvice(scan)}
      </Text>
      <Text variant="label" tone="on-primary-muted" className="mt-2 text-center">
        Median resale
      </Text>
      <Text
        variant={median.length > LONG_AMOUNT ? 'title' : 'price'}
        tone="surface"
        className="-mt-1 text-center"
      >
        {median}
      </Text>
      <RangeBar scan={scan} />
      <ConfidenceMeter confidence={scan.confidence} />
    </View>
  );
}
