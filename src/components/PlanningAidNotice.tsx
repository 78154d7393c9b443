import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from './Card';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

export function PlanningAidNotice(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap={12} align="flex-start">
        <Icon name="information-outline" color="warning" />
        <Text color="textSecondary">
          <Text variant="bodyStrong">{t('settings.planningAid.title')}</Text>{' '}
          {t('settings.planningAid.message')}
        </Text>
      </Row>
    </Card>
  );
}
