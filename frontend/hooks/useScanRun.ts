import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { toApiError, type ApiError, type FailureCode } from '@/services/api';
import { showDailyLimit } from '@/services/daily-limit';
import { markVerdict } from '@/services/haptics';
import { queryClient, quotaQuery } from '@/services/queries';
import { goToScan, ROUTES } from '@/services/routes';
import { runScan, type ScanProgress } from '@/services/run-scan';
import { setProblem } from '@/store/scan-screen';

const START: ScanProgress = { stage: 'sending', share: 0 };

/** Retry cannot help with these: the photos have to change, so the shopper goes back to them. */
const PHOTO_PROBLEMS: Partial<Record<FailureCode, string>> = {
  no_item: "We couldn't tell what this is",
  bad_photo: "A photo couldn't be used",
  too_large: "A photo couldn't be used",
  photo_missing: "A photo couldn't be used",
};

/** Whether the failure was taken to the Scan screen. */
function returnToDraft({ code, message }: ApiError): boolean {
  const title = PHOTO_PROBLEMS[code];
  if (title) setProblem({ title, message });
  else if (code === 'region_unavailable')
    setProblem({ title: message, message: 'Your saved scans still work.' });
  else if (code !== 'daily_limit') return false;

  goToScan();
  if (code === 'daily_limit') showDailyLimit();
  return true;
}

interface ScanRunState {
  progress: ScanProgress;
  /** A failure that Retry may cure. */
  failure: ApiError | null;
  retry(): void;
}

/** Analyzes the draft for as long as the screen is open. Leaving it, by any way, cancels the request. */
export function useScanRun(): ScanRunState {
  const [progress, setProgress] = useState<ScanProgress>(START);
  const [failure, setFailure] = useState<ApiError | null>(null);
  const running = useRef<AbortController | null>(null);
  const { mutate } = useMutation({
    mutationFn: runScan,
    onError: () => void queryClient.invalidateQueries({ queryKey: quotaQuery.queryKey }),
  });

  const start = useCallback(() => {
    if (running.current) return;
    const controller = new AbortController();
    running.current = controller;
    // These callbacks are dropped once the screen has gone, so a cancelled scan navigates nowhere.
    mutate(
      { controller, onProgress: setProgress },
      {
        onSuccess: (scan) => {
          markVerdict();
          router.replace(ROUTES.result(scan.id));
        },
        onError: (error) => {
          running.current = null;
          const apiError = toApiError(error);
          if (!returnToDraft(apiError)) setFailure(apiError);
        },
      },
    );
  }, [mutate]);

  useEffect(() => {
    start();
    return () => {
      running.current?.abort();
      running.current = null;
    };
  }, [start]);

  const retry = (): void => {
    setFailure(null);
    setProgress(START);
    start();
  };
  return { progress, failure, retry };
}
