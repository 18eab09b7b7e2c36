import { useMutation } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { Dialog } from '@/components/ui';
import { ApiError } from '@/services/api';
import { showNotice } from '@/store/notice';
import { ActionRow } from './ActionRow';

interface DeletionRowProps {
  label: string;
  icon: LucideIcon;
  question: string;
  consequence: string;
  confirmLabel: string;
  doneNotice: string;
  run(): Promise<void>;
}

function explain(error: Error): string {
  return error instanceof ApiError
    ? `Nothing was deleted. ${error.message}`
    : "Some data couldn't be removed from this device. Try again.";
}

export function DeletionRow({
  label,
  icon,
  question,
  consequence,
  confirmLabel,
  doneNotice,
  run,
}: DeletionRowProps): ReactElement {
  const [confirming, setConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: run,
    onSuccess: () => {
      setConfirming(false);
      showNotice(doneNotice);
    },
  });
  const ask = (): void => {
    deletion.reset();
    setConfirming(true);
  };

  return (
    <>
      <ActionRow label={label} icon={icon} tone="skip" onPress={ask} />
      <Dialog
        destructive
        visible={confirming}
        title={question}
        message={consequence}
        confirmLabel={confirmLabel}
        busy={deletion.isPending}
        error={deletion.isError ? explain(deletion.error) : undefined}
        onConfirm={() => deletion.mutate()}
        // A request that has left cannot be called back, and its outcome must be seen.
        onCancel={() => setConfirming(deletion.isPending)}
      />
    </>
  );
}
