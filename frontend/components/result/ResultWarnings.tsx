import { canReprice, type SavedScan } from '@thrift/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui';
import { useOffline } from '@/hooks/useOffline';
import { repriceScan } from '@/services/reprice';
import { retryUnsaved } from '@/store/history';

export function ResultWarnings({ scan, unsaved }: { scan: SavedScan; unsaved: boolean }): ReactElement {
  const offline = useOffline();
  const update = useMutation({ mutationFn: () => repriceScan(scan) });
  const updateAction = update.isPending
    ? { label: 'Updating…', onPress: () => undefined }
    : { label: 'Update price', onPress: () => update.mutate() };

  return (
    <>
      {unsaved && (
        <Banner
          kind="error"
          title="Not saved on this device"
          message="Free some space, then save again before you close the app."
          action={{ label: 'Save again', onPress: retryUnsaved }}
        />
      )}
      {scan.priceOutdated && (
        <Banner
          kind="warning"
          title="The price was not updated"
          message={update.error?.message ?? 'These figures are from before your changes.'}
          action={!offline && canReprice(scan, new Date()) ? updateAction : undefined}
        />
      )}
    </>
  );
}
