import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/constants/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A panel at the bottom of the screen, under the thumb. It shows for as long as it is rendered. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <View className="flex-1 bg-ink/50" style={{ paddingTop: top + space.screen }}>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="grow" />
          <View
            onAccessibilityEscape={onClose}
            className="w-full max-w-column shrink self-center rounded-t-hero bg-surface"
          >
            <View className="flex-row items-center pl-screen pr-2.5 pt-2.5">
              <Text role="heading" variant="heading" className="flex-1">
                {title}
              </Text>
              <IconButton label="Close" icon={X} onPress={onClose} />
            </View>
            <ScrollView keyboardShouldPersistTaps="handled">
              <View
                className="gap-row px-screen pt-1"
                style={{ paddingBottom: Math.max(bottom, space.screen) }}
              >
                {children}
              </View>
            </ScrollView>
          </View>
        </KeyboardAvoidingView>
      </View>
    </Modal>
  );
}
