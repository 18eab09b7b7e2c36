import type { SavedScan } from '@thrift/core';
import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { DeleteScanDialog } from '@/components/history/DeleteScanDialog';
import { IconButton } from '@/components/ui';
import { shareReport } from '@/services/report/share';
import { goBack } from '@/services/routes';
import { showNotice } from '@/store/notice';

export function ResultActions({ scan }: { scan: SavedScan }): ReactElement {
  const [confirming, setConfirming] = useState(false);
  const share = useMutation({
    mutationFn: () => shareReport(scan),
    onError: () => showNotice("The PDF couldn't be made. Try again."),
  });

  return (
    <>
      <IconButton label="Share PDF" icon={Share} busy={share.isPending} onPress={() => share.mutate()} />
      <IconButton label="Delete" icon={Trash2} tone="skip" onPress={() => setConfirming(true)} />
      {confirming && (
        <DeleteScanDialog
          scan={scan}
          onDeleted={() => {
            setConfirming(false);
            goBack();
          }}
          onCancel={() => setConfirming(false)}
        />
      )}
    </>
  );
}
