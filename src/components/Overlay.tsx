import { type ReactNode, useLayoutEffect } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface OverlayProps {
  label: string;
  /** Runs on Android's Back button and on VoiceOver's escape gesture. */
  onClose(): void;
  children: ReactNode;
}

/** A Modal is a view controller on iOS, which refuses to present one while another is showing. */
function IosOverlay({ onClose, children }: OverlayProps): ReactNode {
  // A field under the overlay would keep its keyboard. A child's `autoFocus` takes effect later.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay>
      <View collapsable={false} onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}

/** Draws `children` over the whole window, above any overlay that was mounted earlier. */
export function Overlay(props: OverlayProps): ReactNode {
  if (Platform.OS === 'ios') return <IosOverlay {...props} />;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.label}
      onRequestClose={props.onClose}
    >
      {props.children}
    </Modal>
  );
}
