import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { FLOATING_SHADOW, radii } from '../../../components/theme/metrics';
import { useTheme } from '../../../components/theme/theme';
import { Touchable } from '../../../components/Touchable';

/** Looks like a search field, and opens the search screen. */
export function SearchButton(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  return (
    <Row
      gap={0}
      style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      <Touchable
        aria-label={t('airfields.search.label')}
        onPress={() => navigation.navigate('AirfieldSearch')}
        style={styles.target}
      >
        <Icon name="magnify" color="textSecondary" />
        <Text color="textSecondary" numberOfLines={1}>
          {t('airfields.search.label')}
        </Text>
      </Touchable>
      <IconButton
        icon="creation-outline"
        color="link"
        label={t('nearby.describe.label')}
        onPress={() => navigation.navigate('AirfieldSearch', { tab: 'describe' })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingRight: 3, borderWidth: 1, borderRadius: radii.pill, boxShadow: FLOATING_SHADOW },
  target: {
    flex: 1,
    minHeight: 48,
    paddingLeft: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
});
