import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Column, Row } from './layout';
import { Text } from './Text';
import { CARD_GAP, MIN_TOUCH_SIZE, SCREEN_MARGIN } from './theme/metrics';
import { useTheme } from './theme/theme';
import { useScreenInsets } from './useScreenInsets';

interface ScreenHeaderProps {
  title: string;
  /** `tab` has a large title, `page` a back button and `modal` a close button. */
  kind?: 'tab' | 'page' | 'modal';
  actions?: ReactNode;
}

export function BackButton({ isFloating }: { isFloating?: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-left"
      label={t('common.back')}
      variant={isFloating ? 'floating' : 'surface'}
      onPress={navigation.goBack}
    />
  );
}

function ScreenHeader({ title, kind = 'page', actions }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useScreenInsets();
  return (
    <Row style={[styles.header, { marginTop: insets.top }]}>
      {kind === 'page' && <BackButton />}
      {kind === 'modal' && (
        <IconButton icon="close" label={t('common.close')} onPress={navigation.goBack} />
      )}
      <Text
        role="heading"
        variant={kind === 'tab' ? 'title' : 'heading'}
        align={kind === 'tab' ? 'left' : 'center'}
        numberOfLines={kind === 'tab' ? 1 : 2}
        style={styles.fill}
      >
        {title}
      </Text>
      <Row justify="flex-end" style={styles.actions}>
        {actions}
      </Row>
    </Row>
  );
}

export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const insets = useScreenInsets();
  const paddingBottom = Math.max(insets.bottom, CARD_GAP);
  return (
    <Column
      gap={8}
      style={[
        styles.footer,
        { paddingBottom, backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {children}
    </Column>
  );
}

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** Pinned under the header, such as a SegmentedControl. */
  toolbar?: ReactNode;
  /** Pinned at the bottom, for the main action. */
  footer?: ReactNode;
  /** False for children that scroll themselves, such as a virtualised list. */
  isScrolling?: boolean;
}

export function Screen({
  children,
  toolbar,
  footer,
  isScrolling = true,
  ...header
}: ScreenProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <ScreenHeader {...header} />
      {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      {isScrolling ? <ScrollContent>{children}</ScrollContent> : children}
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </View>
  );
}

/** A scrolling column of cards within the screen's margins. */
export function ScrollContent({ children }: { children: ReactNode }): ReactNode {
  const insets = useScreenInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.fill}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SCREEN_MARGIN }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: CARD_GAP },
  actions: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  toolbar: { gap: CARD_GAP, paddingHorizontal: SCREEN_MARGIN, paddingBottom: CARD_GAP },
  content: { flexGrow: 1, gap: CARD_GAP, paddingHorizontal: SCREEN_MARGIN },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: CARD_GAP, borderTopWidth: 1 },
});
