import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/layout';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { listMissingDetails } from '../../../utils/airfields/labels';
import type { Airfield } from '../../../utils/airfields/types';

export function MissingDetailsSection({ airfield }: { airfield: Airfield }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const names = listMissingDetails(airfield);
  if (names.length === 0) return null;
  const addAction = {
    label: t('contributions.correction.addDetails'),
    onPress: () => navigation.navigate('AirfieldEditor', { airfieldId: airfield.id }),
  };
  return (
    <Section
      title={t('airfields.missing.title')}
      action={airfield.isPrivate ? undefined : addAction}
    >
      <Card>
        <Row gap={6} isWrapping>
          {names.map((name) => (
            <Badge key={name} label={name} />
          ))}
        </Row>
        <Text variant="caption">{t('airfields.missing.message')}</Text>
      </Card>
    </Section>
  );
}
