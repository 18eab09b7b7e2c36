import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/constants/theme';
import { useKeyboardOpen } from '@/hooks/useKeyboardOpen';
import { useTabBarSpace } from '@/hooks/useTabBarSpace';
import { FormScroll } from './FormScroll';
import { IconButton } from './IconButton';
import { TagMotif } from './TagMotif';
import { Text } from './Text';

interface ScreenProps {
  title?: string;
  /** Sits at the end of the title's line. */
  titleAccessory?: ReactNode;
  /** Shows the back arrow. */
  onBack?(): void;
  /** Icon buttons opposite the back arrow. */
  actions?: ReactNode;
  /** Pinned under the content, within thumb reach. */
  footer?: ReactNode;
  /** Leaves room for the floating tab bar. */
  inTabs?: boolean;
  /** False for a screen that brings its own list, which then pads itself by `useTabBarSpace()`. */
  scroll?: boolean;
  /** The grey ground on which cards stand out. */
  canvas?: boolean;
  /** Scrolls back to the top whenever this changes to something, such as a new banner. */
  topKey?: unknown;
  children: ReactNode;
}

export function Screen({
  title,
  titleAccessory,
  onBack,
  actions,
  footer,
  inTabs = false,
  scroll = true,
  canvas = false,
  topKey,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const tabBarSpace = useTabBarSpace();
  const restingSpace = inTabs ? tabBarSpace : Math.max(insets.bottom, space.row);
  const bottomSpace = useKeyboardOpen() ? space.row : restingSpace;
  const content = (
    <>
      {title !== undefined && (
        <View
          className={`flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 ${onBack ? '' : 'pt-4'}`}
        >
          <Text role="heading" variant="title" className="shrink">
            {title}
          </Text>
          {titleAccessory}
        </View>
      )}
      {children}
    </>
  );

  return (
    <View className={`flex-1 ${canvas ? 'bg-canvas' : 'bg-surface'}`} style={{ paddingTop: insets.top }}>
      {title !== undefined && <TagMotif />}
      {/* Android draws edge to edge, so it no longer resizes the window for the keyboard either. */}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {onBack && (
          <View className="flex-row items-center px-2.5 py-1">
            <IconButton label="Back" icon={ArrowLeft} onPress={onBack} />
            <View className="flex-1" />
            {actions}
          </View>
        )}
        {scroll ? (
          <FormScroll topKey={topKey}>
            <View
              className="grow gap-section px-screen"
              style={{ paddingBottom: footer ? space.section : bottomSpace + space.row }}
            >
              {content}
            </View>
          </FormScroll>
        ) : (
          <View className="flex-1 gap-section px-screen">{content}</View>
        )}
        {footer ? (
          <View
            className={`gap-2 bg-surface px-screen pt-3 ${inTabs ? '' : 'border-t border-rule'}`}
            style={{ paddingBottom: bottomSpace }}
          >
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}
