import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { AppMark } from '../../components/illustrations/AppMark';
import { Column, Row } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { PlanningAidNotice } from '../../components/PlanningAidNotice';
import { Text } from '../../components/Text';
import { darkTheme, ThemeContext } from '../../components/theme/theme';
import { useIsShortScreen } from '../../components/useIsShortScreen';
import { useScreenInsets } from '../../components/useScreenInsets';
import { usePreferences } from '../../state/preferences';

const FEATURES = [
  { key: 'logbook', icon: 'book-open-variant-outline' },
  { key: 'airfields', icon: 'map-marker-radius-outline' },
  { key: 'ppr', icon: 'clipboard-check-outline' },
] as const;

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const insets = useScreenInsets();
  const isShort = useIsShortScreen();
  const margin = isShort ? 16 : 24;
  const Logo = isShort ? Row : Column;
  return (
    <ThemeContext value={darkTheme}>
      <StatusBar style="light" />
      <View
        style={[
          styles.screen,
          {
            paddingTop: insets.top,
            paddingBottom: Math.max(insets.bottom, margin),
            paddingHorizontal: margin,
          },
        ]}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <Logo gap={16}>
            <AppMark size={isShort ? 56 : 88} />
            <Text role="heading" variant="display">
              {t('common.appName')}
            </Text>
          </Logo>
          <Text color="textSecondary" style={!isShort && styles.tagline}>
            {t('settings.welcome.tagline')}
          </Text>
          <Column>
            {FEATURES.map(({ key, icon }) => (
              <ListRow
                key={key}
                leading={<IconTile icon={icon} color="accent" />}
                title={t(`settings.welcome.${key}.title`)}
                caption={t(`settings.welcome.${key}.caption`)}
              />
            ))}
          </Column>
        </ScrollView>
        <Column gap={12}>
          <PlanningAidNotice />
          <Button
            label={t('settings.welcome.accept')}
            onPress={() => usePreferences.setState({ hasAcceptedNotice: true })}
          />
        </Column>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: darkTheme.colors.background },
  content: { flexGrow: 1, justifyContent: 'center', gap: 12, paddingBottom: 12 },
  tagline: { fontSize: 18, lineHeight: 25 },
});
