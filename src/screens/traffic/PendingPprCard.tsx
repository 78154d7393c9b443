import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DecisionButtons } from './DecisionButtons';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/layout';
import { Stat, StatRow } from '../../components/Stat';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { describeMovement, getRegistrationLabel } from '../../utils/ppr/labels';
import type { Ppr } from '../../utils/ppr/types';
import { formatRelativeDay } from '../../utils/time/dayLabels';
import { getUkDate } from '../../utils/time/ukTime';
import { PprTimeStats } from '../ppr/PprCard';

export function PendingPprCard({ ppr, today }: { ppr: Ppr; today: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card role="group" aria-label={getRegistrationLabel(ppr)}>
      <Touchable
        onPress={() => navigation.navigate('OperatorPpr', { pprId: ppr.id })}
        style={{ gap: 10 }}
      >
        <Row>
          <Column flex={1}>
            <Text variant="subtitle">{getRegistrationLabel(ppr)}</Text>
            <Text variant="caption">{describeMovement(ppr)}</Text>
          </Column>
          <Icon name="chevron-right" color="textSecondary" />
        </Row>
        <StatRow>
          <Stat
            label={t('traffic.inbox.day')}
            value={formatRelativeDay(getUkDate(ppr.eta), today)}
          />
          <PprTimeStats ppr={ppr} />
        </StatRow>
        {ppr.notes !== '' && <Text>{t('ppr.quotedMessage', { message: ppr.notes })}</Text>}
      </Touchable>
      <DecisionButtons ppr={ppr} />
    </Card>
  );
}
