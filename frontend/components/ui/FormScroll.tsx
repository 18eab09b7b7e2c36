import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, TextInput, View } from 'react-native';

/** Room under a field for its error line. */
const FIELD_CLEARANCE = 40;

/** A scroll view that brings the focused field back into sight when the keyboard shrinks it. */
export function FormScroll({ topKey, children }: { topKey: unknown; children: ReactNode }): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const viewport = useRef({ top: 0, height: 0 });

  useEffect(() => {
    if (topKey) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [topKey]);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!content.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        content.current,
        (_left, top, _width, height) => {
          const y = top + height + FIELD_CLEARANCE - viewport.current.height;
          if (y > viewport.current.top) scroller.current?.scrollTo({ y });
        },
        // The field belongs to another screen or a sheet.
        () => undefined,
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => (viewport.current.top = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => (viewport.current.height = nativeEvent.layout.height)}
    >
      <View ref={content} collapsable={false} className="grow">
        {children}
      </View>
    </ScrollView>
  );
}
