import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { Dialog } from '@/components/ui';

/** Asks before typed changes are lost to the back arrow, the back gesture or Android's back button. */
export function DiscardGuard({ active }: { active: boolean }): ReactElement {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(active, ({ data }) => setLeaving(data.action));

  return (
    <Dialog
      destructive
      visible={leaving !== null}
      title="Discard your changes?"
      message="The scan will stay as it was."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => {
        setLeaving(null);
        if (leaving) navigation.dispatch(leaving);
      }}
      onCancel={() => setLeaving(null)}
    />
  );
}
