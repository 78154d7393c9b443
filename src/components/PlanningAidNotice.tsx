import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { useIsShortScreen } from './useIsShortScreen';

export function PlanningAidNotice(): ReactNode {
  const { t } = useTranslation();
  const textSize = useIsShortScreen() && styles.compactText;
  return (
    <Card>
      <Row gap={12} align="flex-start">
        <Icon name="information-outline" color="warning" />
        <Text color="textSecondary" style={textSize}>
          <Text variant="bodyStrong" style={textSize}>
            {t('settings.planningAid.title')}
          </Text>{' '}
          {t('settings.planningAid.message')}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ compactText: { fontSize: 13, lineHeight: 18 } });
