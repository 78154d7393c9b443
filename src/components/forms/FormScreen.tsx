import { type ComponentRef, type ReactNode, useCallback, useRef, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { Button, type ButtonProps } from '../Button';
import { ErrorBanner } from '../ErrorBanner';
import { Screen, ScreenFooter } from '../Screen';
import { CARD_GAP, SCREEN_MARGIN } from '../theme/metrics';
import { useScreenInsets } from '../useScreenInsets';
import { RevealErrorContext } from './FieldError';

// Leaves the label and input above an error message visible.
const ERROR_SCROLL_MARGIN = 140;

interface FormScreenProps {
  title: string;
  submit: ButtonProps;
  /** react-hook-form's count. Each increase scrolls to the first invalid field. */
  submitCount: number;
  /** A failed request, shown above the submit button. */
  error?: unknown;
  actions?: ReactNode;
  children: ReactNode;
}

/** A modal form whose submit button stays above the keyboard. */
export function FormScreen({
  title,
  submit,
  submitCount,
  error,
  actions,
  children,
}: FormScreenProps): ReactNode {
  const insets = useScreenInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const contentRef = useRef<View>(null);
  const revealedSubmitCount = useRef(0);

  const revealError = useCallback(
    (errorView: View, message: string) => {
      if (revealedSubmitCount.current === submitCount || !contentRef.current) return;
      revealedSubmitCount.current = submitCount;
      AccessibilityInfo.announceForAccessibility(message);
      errorView.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({ y: Math.max(0, y - ERROR_SCROLL_MARGIN) }),
      );
    },
    [submitCount],
  );

  return (
    <Screen kind="modal" title={title} actions={actions} isScrolling={false}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + 24}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <RevealErrorContext value={revealError}>{children}</RevealErrorContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: Math.max(0, insets.bottom - CARD_GAP) }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <ScreenFooter>
          <ErrorBanner error={error} />
          <Button {...submit} />
        </ScreenFooter>
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: {
    gap: CARD_GAP,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 4,
    paddingBottom: SCREEN_MARGIN,
  },
});
