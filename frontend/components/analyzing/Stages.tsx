import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Text } from '@/components/ui';
import { colors } from '@/constants/theme';
import type { ScanProgress } from '@/services/run-scan';

const STAGES: { stage: ScanProgress['stage']; doing: string; done: string }[] = [
  { stage: 'sending', doing: 'Sending photos', done: 'Photos sent' },
  { stage: 'identifying', doing: 'Identifying and pricing', done: 'Identified and priced' },
  { stage: 'saving', doing: 'Saving', done: 'Saved' },
];

/** Only what the app can really observe: the upload, the wait for the answer, and the write. */
export function Stages({ progress }: { progress: ScanProgress }): ReactElement {
  const current = STAGES.findIndex(({ stage }) => stage === progress.stage);
  const percent = progress.stage === 'sending' ? Math.floor(progress.share * 100) : undefined;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={STAGES[current]?.doing}
      aria-valuenow={percent}
      aria-live="polite"
      className="min-w-[232px] max-w-full gap-4"
    >
      {STAGES.map(({ stage, doing, done }, index) => (
        <View key={stage} className="flex-row items-center gap-3">
          <View
            aria-hidden
            className={`h-8 w-8 items-center justify-center rounded-full ${index < current ? 'bg-buy-soft' : index === current ? 'bg-gold' : 'bg-surface/10'}`}
          >
            {index < current && <Check size={18} strokeWidth={2.5} color={colors.buy} />}
            {index === current && <ActivityIndicator color={colors.primary} />}
          </View>
          <Text
            variant={index > current ? 'body' : 'bodyStrong'}
            tone={index > current ? 'on-primary-muted' : 'surface'}
            className="shrink"
          >
            {index < current ? done : doing}
            {index === current && percent !== undefined && ` · ${percent}%`}
          </Text>
        </View>
      ))}
    </View>
  );
}
