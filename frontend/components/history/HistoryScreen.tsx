import { HISTORY_LIMIT } from '@thrift/core';
import { router } from 'expo-router';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { Button, Screen } from '@/components/ui';
import { ROUTES } from '@/services/routes';
import { useHistory } from '@/store/history';
import { EmptyState } from './EmptyState';
import { SavedScans } from './SavedScans';
import { StorageWarnings } from './StorageWarnings';

export function HistoryScreen(): ReactElement {
  const scans = useHistory((history) => history.scans);
  if (scans.length > 0) return <SavedScans scans={scans} />;
  return (
    <Screen inTabs title="History">
      <StorageWarnings />
      <EmptyState
        icon={Tag}
        title="No scans yet"
        message={`Your last ${HISTORY_LIMIT} scans are kept here, and open without a connection.`}
      >
        <Button label="Scan an item" className="px-8" onPress={() => router.navigate(ROUTES.scan)} />
      </EmptyState>
    </Screen>
  );
}
