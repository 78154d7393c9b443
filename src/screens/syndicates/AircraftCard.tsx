import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SummaryCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/layout';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { Stat, StatRow } from '../../components/Stat';
import { Text } from '../../components/Text';
import { radii } from '../../components/theme/metrics';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { formatGbp } from '../../utils/format/money';
import { joinDetails, UNKNOWN_VALUE } from '../../utils/format/text';
import { describeRate } from '../../utils/syndicates/labels';
import { formatMeterHours } from '../../utils/syndicates/meter';
import type { Syndicate } from '../../utils/syndicates/types';
import { formatDate } from '../../utils/time/plainDates';

function NextCheckStat({ syndicate }: { syndicate: Syndicate }): ReactNode {
  const { t } = useTranslation();
  const { hoursToCheck, checkDueDate } = syndicate;
  return hoursToCheck === null ? (
    <Stat
      label={t('syndicates.check.title')}
      value={checkDueDate ? formatDate(checkDueDate, 'dayMonth') : UNKNOWN_VALUE}
    />
  ) : (
    <Stat
      label={t('syndicates.check.hoursLeft')}
      value={formatMeterHours(Math.max(Number(hoursToCheck), 0))}
      unit={t('syndicates.hourUnit')}
    />
  );
}

interface AircraftCardProps {
  syndicate: Syndicate;
  hasChevron?: boolean;
}

export function AircraftCard({ syndicate, hasChevron }: AircraftCardProps): ReactNode {
  const { t } = useTranslation();
  const monthName = formatDate(syndicate.month, 'month');
  const month = useIsNarrowScreen() ? monthName.slice(0, 3) : monthName;
  return (
    <SummaryCard gap={8}>
      <Row>
        <Row flex={1} gap={0} justify="space-between" isWrapping style={{ columnGap: 8 }}>
          <Text variant="title" numberOfLines={1}>
            {syndicate.registration}
          </Text>
          <Text variant="caption">
            {joinDetails(syndicate.aircraftType, describeRate(syndicate))}
          </Text>
        </Row>
        {hasChevron && <Icon name="chevron-right" color="textSecondary" />}
      </Row>
      <StatRow>
        <Stat
          label={t(`syndicates.meters.${syndicate.meterKind}`)}
          value={formatMeterHours(syndicate.meterReading)}
        />
        <NextCheckStat syndicate={syndicate} />
        <Stat
          label={t('syndicates.yourMonth', { month })}
          value={formatGbp(syndicate.monthDueGbp)}
        />
      </StatRow>
    </SummaryCard>
  );
}

export function AircraftCardSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock width="45%" height={16} />
      <SkeletonBlock height={124} radius={radii.summaryCard} />
    </Skeleton>
  );
}
