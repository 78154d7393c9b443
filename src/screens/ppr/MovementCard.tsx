import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AirfieldTitle } from '../../components/airfields/AirfieldTitle';
import { Badge, type BadgeProps } from '../../components/Badge';
import { SummaryCard } from '../../components/Card';
import { Row } from '../../components/layout';
import { Stat, StatRow } from '../../components/Stat';
import { Text } from '../../components/Text';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { useToday } from '../../state/clock';
import { UNKNOWN_VALUE } from '../../utils/format/text';
import type { BookOut, Ppr } from '../../utils/ppr/types';
import { describeDay } from '../../utils/time/dayLabels';

interface MovementCardProps {
  movement: Ppr | BookOut;
  date: string;
  badge: BadgeProps;
  timeStats: ReactNode;
  children?: ReactNode;
}

export function MovementCard({
  movement,
  date,
  badge,
  timeStats,
  children,
}: MovementCardProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const isNarrow = useIsNarrowScreen();
  return (
    <SummaryCard gap={10}>
      <Row justify="space-between">
        <Text variant="caption">{describeDay(date, today)}</Text>
        <Badge {...badge} />
      </Row>
      <AirfieldTitle airfield={movement.airfield} />
      <StatRow>
        {timeStats}
        <Stat label={t('ppr.fields.aircraft')} value={movement.registration || UNKNOWN_VALUE} />
        <Stat
          label={t(isNarrow ? 'ppr.fields.onBoardShort' : 'ppr.fields.onBoard')}
          value={String(movement.personsOnBoard)}
        />
      </StatRow>
      {children}
    </SummaryCard>
  );
}
