import type { ReactElement } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/constants/theme';
import { Button } from './Button';
import { FieldError } from './FieldError';
import { Text } from './Text';

interface DialogProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  error?: string;
  onConfirm(): void;
  onCancel(): void;
}

export function Dialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive = false,
  busy = false,
  error,
  onConfirm,
  onCancel,
}: DialogProps): ReactElement | null {
  const { top, bottom } = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onCancel}
    >
      <View
        className="flex-1 items-center justify-center bg-ink/50 px-screen"
        style={{ paddingTop: top + space.screen, paddingBottom: bottom + space.screen }}
      >
        <View className="max-h-full w-full max-w-[360px] overflow-hidden rounded-hero bg-surface">
          <ScrollView contentContainerClassName="gap-row p-screen">
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Text tone="muted" className="mb-1">
              {message}
            </Text>
            {error !== undefined && <FieldError message={error} />}
            <Button
              label={confirmLabel}
              variant={destructive ? 'danger' : 'filled'}
              busy={busy}
              onPress={onConfirm}
            />
            <Button label={cancelLabel} variant="outline" onPress={onCancel} />
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}
