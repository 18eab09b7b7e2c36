import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui';
import { scansLeft, showDailyLimit } from '@/services/daily-limit';
import { ROUTES } from '@/services/routes';
import { setDraftSent, useDraft } from '@/store/draft';
import { useQuotaCache } from '@/store/quota';
import { setProblem, useScanScreen } from '@/store/scan-screen';

interface AnalyzeButtonProps {
  offline: boolean;
  noScansLeft: boolean;
}

export function AnalyzeButton({ offline, noScansLeft }: AnalyzeButtonProps): ReactElement {
  const hasItem = useDraft((draft) => draft.photos.item !== undefined);
  const sent = useDraft((draft) => draft.sent);
  const preparing = useScanScreen((state) => state.preparing.length > 0);
  const locked = noScansLeft && !sent;

  function analyze(): void {
    // Counted again, because the day may have turned since the screen was drawn.
    if (locked && scansLeft(useQuotaCache.getState().quota, new Date()) === 0) return showDailyLimit();
    if (!hasItem) return;
    setProblem(null);
    void setDraftSent(true);
    // Unlike push, navigate opens the screen once however often it is called.
    router.navigate(ROUTES.analyzing);
  }

  return (
    <Button
      label="Analyze"
      icon={locked ? Lock : Sparkles}
      variant={locked ? 'locked' : 'filled'}
      disabled={offline || preparing || (!hasItem && !locked)}
      onPress={analyze}
    />
  );
}
