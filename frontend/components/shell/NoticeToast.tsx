import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { hideNotice, useNotice } from '@/store/notice';

const SHOWN_MS = 4000;

export function NoticeToast(): ReactElement | null {
  const notice = useNotice((state) => state.notice);
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.text);
    const timer = setTimeout(hideNotice, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  if (!notice) return null;
  return (
    <Pressable
      role="alert"
      onPress={hideNotice}
      className="absolute inset-x-14 min-h-touch justify-center rounded-card bg-ink px-4 py-2"
      style={{ top: top + space.row / 2 }}
    >
      <Text variant="smallStrong" tone="surface" className="text-center">
        {notice.text}
      </Text>
    </Pressable>
  );
}
