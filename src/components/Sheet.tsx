import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Row } from './layout';
import { Overlay } from './Overlay';
import { SlideIn } from './SlideIn';
import { Text } from './Text';
import { CARD_GAP, radii, SCREEN_MARGIN } from './theme/metrics';
import { useTheme } from './theme/theme';

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** Pinned under the title, such as a SearchField. The sheet then keeps its full height. */
  toolbar?: ReactNode;
}

function SheetOverlay({ title, onClose, toolbar, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const sheetColors = { backgroundColor: colors.background, borderColor: colors.border };
  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: colors.scrim }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <SlideIn
          style={[
            styles.sheet,
            sheetColors,
            { marginTop: insets.top + 24, flexGrow: toolbar ? 1 : 0 },
          ]}
        >
          <Row justify="space-between" style={styles.header}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          {toolbar ? <Row style={styles.toolbar}>{toolbar}</Row> : null}
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            style={styles.scrollView}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: insets.bottom + SCREEN_MARGIN },
            ]}
          >
            {children}
          </ScrollView>
        </SlideIn>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

/** An overlay would cover any screen that opens above its own, such as Sign in. */
function ScreenSheet(props: SheetProps): ReactNode {
  return useIsFocused() && <SheetOverlay {...props} />;
}

/** A bottom sheet, open while it is mounted. Close it before opening a share sheet or a file picker. */
export function Sheet(props: SheetProps): ReactNode {
  const isInsideScreen = useContext(NavigationContext) !== undefined;
  return isInsideScreen ? <ScreenSheet {...props} /> : <SheetOverlay {...props} />;
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 480,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: {
    paddingLeft: SCREEN_MARGIN + 4,
    paddingRight: SCREEN_MARGIN,
    paddingVertical: CARD_GAP,
  },
  toolbar: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: CARD_GAP },
  // A ScrollView grows by default, which Yoga lets stretch a sheet that has little content.
  scrollView: { flexGrow: 0 },
  content: { gap: CARD_GAP, paddingHorizontal: SCREEN_MARGIN },
});
