import type { SavedScan } from '@thrift/core';
import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { Dialog, IconButton } from '@/components/ui';
import { shareReport } from '@/services/report/share';
import { goBack } from '@/services/routes';
import { deleteScan } from '@/store/history';
import { showNotice } from '@/store/notice';

export function ResultActions({ scan }: { scan: SavedScan }): ReactElement {
  const [confirming, setConfirming] = useState(false);
  const share = useMutation({
    mutationFn: () => shareReport(scan),
    onError: () => showNotice("The PDF couldn't be made. Try again."),
  });
  const removal = useMutation({
    mutationFn: () => deleteScan(scan.id),
    onSuccess: () => {
      setConfirming(false);
      goBack();
    },
  });

  return (
    <>
      <IconButton label="Share PDF" icon={Share} busy={share.isPending} onPress={() => share.mutate()} />
      <IconButton label="Delete" icon={Trash2} tone="skip" onPress={() => setConfirming(true)} />
      <Dialog
        destructive
        visible={confirming}
        title="Delete this scan?"
        message="Its photos and figures will be removed from this device."
        confirmLabel="Delete scan"
        busy={removal.isPending}
        error={removal.isError ? "The scan couldn't be deleted. Try again." : undefined}
        onConfirm={() => removal.mutate()}
        onCancel={() => setConfirming(false)}
      />
    </>
  );
}
