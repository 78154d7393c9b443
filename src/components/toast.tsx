import { useFocusEffect } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import { type ReactNode, useCallback, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { Icon } from './Icon';
import { Row } from './layout';
import { LinkButton, type LinkButtonProps } from './LinkButton';
import { SlideIn } from './SlideIn';
import { Text } from './Text';
import { t } from '../utils/i18n';
import { FLOATING_SHADOW, radii, SCREEN_MARGIN } from './theme/metrics';
import { inverseTheme, ThemeContext } from './theme/theme';
import { describeError } from '../utils/api/errors';

const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 8000;
// Clears the tab bar and a form's pinned button.
const BOTTOM_OFFSET = 88;

interface Toast {
  message: string;
  action?: LinkButtonProps;
  isError?: boolean;
}

const useToast = create<Toast | null>(() => null);

const useClearance = create(() => 0);

/** Raises toasts by `height` while the screen is focused, clear of a button above the tab bar. */
export function useToastClearance(height: number): void {
  useFocusEffect(
    useCallback(() => {
      useClearance.setState(height, true);
      return () => useClearance.setState(0, true);
    }, [height]),
  );
}

export function showToast(message: string, options: Omit<Toast, 'message'> = {}): void {
  useToast.setState({ message, ...options }, true);
  AccessibilityInfo.announceForAccessibility(message);
  void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
}

export function showErrorToast(error: unknown): void {
  showToast(describeError(error), { isError: true });
}

/** Awaits a write to the phone's database, reports a failure, and resolves to its success. */
export async function attemptLocalSave(save: Promise<unknown>): Promise<boolean> {
  try {
    await save;
    return true;
  } catch {
    showToast(t('common.saveFailed'), { isError: true });
    return false;
  }
}

function hideToast(): void {
  useToast.setState(null, true);
}

export function ToastHost(): ReactNode {
  const toast = useToast();
  const clearance = useClearance();
  const insets = useSafeAreaInsets();

  useEffect(() => hideToast, []);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      hideToast,
      toast.action || toast.isError ? DURATION_WITH_ACTION_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action, isError } = toast;
  return (
    <ThemeContext value={inverseTheme}>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        style={[
          styles.container,
          {
            bottom: insets.bottom + BOTTOM_OFFSET + clearance,
            pointerEvents: action ? 'auto' : 'none',
          },
        ]}
      >
        <SlideIn role="status" style={styles.toast}>
          <Row flex={1}>
            <Icon
              name={isError ? 'alert-circle' : 'check-circle'}
              color={isError ? 'danger' : 'success'}
            />
            <Text variant="bodyMedium">{message}</Text>
          </Row>
          {action && (
            <LinkButton
              label={action.label}
              onPress={() => {
                hideToast();
                action.onPress();
              }}
            />
          )}
        </SlideIn>
      </KeyboardStickyView>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: SCREEN_MARGIN, right: SCREEN_MARGIN },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 14,
    borderRadius: radii.button,
    backgroundColor: inverseTheme.colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
});
