import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Dialog, Text } from '@/components/ui';
import { colors } from '@/constants/theme';
import { goToScan } from '@/services/routes';
import { draftPhotoNames, resetDraft, useDraft } from '@/store/draft';

export function ScanNextButton({ scanId }: { scanId: string }): ReactElement {
  const [asking, setAsking] = useState(false);
  // Reached from History, the draft may hold another item that was never analyzed.
  const otherItemWaits = useDraft((draft) => draft.scanId !== scanId && draftPhotoNames(draft).length > 0);

  function leave(startOver: boolean): void {
    setAsking(false);
    if (startOver) void resetDraft();
    goToScan();
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label="Scan next item"
        onPress={() => (otherItemWaits ? setAsking(true) : leave(true))}
        className="min-h-[52px] w-[76px] items-center justify-center gap-0.5 rounded-control border border-primary py-1 active:opacity-60"
      >
        <ScanLine size={20} color={colors.primary} />
        <Text variant="barStrong" tone="primary" className="text-center">
          Scan next
        </Text>
      </Pressable>
      <Dialog
        destructive
        visible={asking}
        title="Discard your other photos?"
        message="The Scan screen holds photos of an item that you haven't analyzed yet."
        confirmLabel="Discard and start over"
        cancelLabel="Keep them"
        onConfirm={() => leave(true)}
        onCancel={() => leave(false)}
      />
    </>
  );
}
