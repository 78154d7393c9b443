import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { useTheme } from './theme/theme';

/** Marks a screen whose data the server reports as invented. It fits a Screen's `actions`. */
export function SampleDataLabel(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.label, { backgroundColor: colors.warningTint }]}>
      <Text
        variant="captionStrong"
        color="warning"
        align="center"
        allowFontScaling={false}
        style={styles.text}
      >
        {t('common.sampleData')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { width: 54, padding: 4, borderRadius: 10 },
  text: { fontSize: 11, lineHeight: 13 },
});
