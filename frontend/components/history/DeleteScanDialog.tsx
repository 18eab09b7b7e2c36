import type { SavedScan } from '@thrift/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Dialog } from '@/components/ui';
import { deleteScan } from '@/store/history';

interface DeleteScanDialogProps {
  scan: SavedScan;
  onDeleted(): void;
  onCancel(): void;
}

export function DeleteScanDialog({ scan, onDeleted, onCancel }: DeleteScanDialogProps): ReactElement {
  const removal = useMutation({ mutationFn: () => deleteScan(scan.id), onSuccess: onDeleted });
  return (
    <Dialog
      destructive
      visible
      title="Delete this scan?"
      message={`“${scan.title}” and its photos will be removed from this device.`}
      confirmLabel="Delete scan"
      busy={removal.isPending}
      error={removal.isError ? "The scan couldn't be deleted. Try again." : undefined}
      onConfirm={() => removal.mutate()}
      onCancel={onCancel}
    />
  );
}
