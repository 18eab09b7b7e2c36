import ExternalLink from 'lucide-react-native/icons/external-link';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { Card, Screen, Text } from '@/components/ui';
import { AFFILIATION_DISCLAIMER, ESTIMATE_DISCLAIMER } from '@/constants/disclaimers';
import { useRestore } from '@/hooks/useRestore';
import { billing } from '@/services/billing/entitlement';
import { deleteAllData, deleteScansAndReports } from '@/services/data-deletion';
import { openPageOutside } from '@/services/links';
import { ActionRow } from './ActionRow';
import { DeletionRow } from './DeletionRow';
import { SubscriptionStatus } from './SubscriptionStatus';

export function SettingsScreen(): ReactElement {
  const { restore, restoring } = useRestore();
  return (
    <Screen inTabs title="Settings">
      <SubscriptionStatus />
      <Card title="Subscription">
        <ActionRow
          role="link"
          label="Manage subscription"
          icon={ExternalLink}
          onPress={() => openPageOutside(billing.manageUrl())}
        />
        <ActionRow label="Restore" icon={RotateCcw} busy={restoring} onPress={restore} />
      </Card>
      <Card title="Your data">
        <DeletionRow
          label="Delete all scans"
          icon={Trash2}
          question="Delete all scans?"
          consequence="Every saved scan and its photos will be removed from this device."
          confirmLabel="Delete scans"
          doneNotice="All scans deleted."
          run={deleteScansAndReports}
        />
        <DeletionRow
          label="Request data deletion"
          icon={UserX}
          question="Delete all your data?"
          consequence="Your account on the server will be deleted, and then every scan and photo on this device. This does not cancel a subscription: Restore brings it back."
          confirmLabel="Delete my data"
          doneNotice="Your data was deleted."
          run={deleteAllData}
        />
      </Card>
      <Card title="Disclaimers">
        {[ESTIMATE_DISCLAIMER, AFFILIATION_DISCLAIMER].map((disclaimer) => (
          <Text key={disclaimer} variant="small" tone="muted" className="px-4 py-3">
            {disclaimer}
          </Text>
        ))}
      </Card>
    </Screen>
  );
}
