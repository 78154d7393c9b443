import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider, SummaryCard } from '../../components/Card';
import { IcaoSign } from '../../components/IcaoSign';
import { Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { getShortName } from '../../utils/airfields/names';
import type { Airfield } from '../../utils/airfields/types';
import { TodayStats } from '../traffic/consoleParts';

export function ConsoleHeadline({ airfield }: { airfield: Airfield }): ReactNode {
  const { t } = useTranslation();
  return (
    <SummaryCard>
      <Column>
        <Row justify="space-between">
          <Text variant="subtitle">{getShortName(airfield)}</Text>
          {airfield.icao && <IcaoSign code={airfield.icao} />}
        </Row>
        <Text variant="caption">
          {t(airfield.isPrivate ? 'operator.privateCaption' : 'operator.publicCaption')}
        </Text>
      </Column>
      <Divider />
      <TodayStats airfield={airfield} />
    </SummaryCard>
  );
}
