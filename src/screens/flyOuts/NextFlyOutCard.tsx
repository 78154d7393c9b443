import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AirfieldTitle } from '../../components/airfields/AirfieldTitle';
import { Badge } from '../../components/Badge';
import { SummaryCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useToday } from '../../state/clock';
import { getShortName } from '../../utils/airfields/names';
import type { Airfield } from '../../utils/airfields/types';
import { type FlyOut, getMemberLabel } from '../../utils/flyOuts/flyOuts';
import { joinDetails } from '../../utils/format/text';
import { truncateLabel } from '../../utils/geo/mapLabels';
import { formatRelativeDay } from '../../utils/time/dayLabels';

const MAX_BADGE_COUNT = 8;

export function NextFlyOutCard({
  flyOut,
  destination,
}: {
  flyOut: FlyOut;
  destination: Airfield;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = getShortName(destination);
  const { id, date, note, members } = flyOut;
  const caption = joinDetails(
    formatRelativeDay(date, useToday()),
    t('flyOuts.pilotCount', { count: members.length }),
  );
  return (
    <Touchable
      aria-label={joinDetails(t('flyOuts.flyOutTo', { name }), caption)}
      onPress={() => navigation.navigate('FlyOut', { flyOutId: id })}
    >
      <SummaryCard>
        <Row>
          <Column flex={1}>
            <Text variant="caption">{caption}</Text>
            <AirfieldTitle airfield={destination} />
          </Column>
          <Icon name="chevron-right" color="textSecondary" />
        </Row>
        {note ? <Text color="textSecondary">{note}</Text> : null}
        <Row gap={6} isWrapping>
          {members.slice(0, MAX_BADGE_COUNT).map((member) => (
            <Badge key={member.id} icon="airplane" label={truncateLabel(getMemberLabel(member))} />
          ))}
          {members.length > MAX_BADGE_COUNT && (
            <Badge label={`+${members.length - MAX_BADGE_COUNT}`} />
          )}
        </Row>
      </SummaryCard>
    </Touchable>
  );
}
