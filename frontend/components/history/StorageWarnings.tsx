import type { ReactElement } from 'react';
import { Banner } from '@/components/ui';
import { retryUnsaved, useHistory } from '@/store/history';

export function countScans(count: number): string {
  return count === 1 ? '1 scan' : `${count} scans`;
}

export function StorageWarnings(): ReactElement {
  const unsaved = useHistory((history) => history.unsavedIds.length);
  const unreadable = useHistory((history) => history.unreadableCount);
  return (
    <>
      {unsaved > 0 && (
        <Banner
          kind="error"
          title={`${countScans(unsaved)} couldn't be saved`}
          message="Free some space on this device before you close the app."
          action={{ label: 'Save again', onPress: () => void retryUnsaved() }}
        />
      )}
      {unreadable > 0 && (
        <Banner
          kind="warning"
          title={`${countScans(unreadable)} couldn't be read`}
          message="The data is damaged, or from a newer version of the app. It stays on this device."
        />
      )}
    </>
  );
}
