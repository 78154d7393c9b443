import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Line } from 'react-native-svg';

import { getPprAppearance } from './pprAppearance';
import { AirfieldTitle } from '../../components/airfields/AirfieldTitle';
import { Badge } from '../../components/Badge';
import { SummaryCard } from '../../components/Card';
import { Row } from '../../components/layout';
import { Stat, StatRow } from '../../components/Stat';
import { Text } from '../../components/Text';
import { useTheme } from '../../components/theme/theme';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { useToday } from '../../state/clock';
import { UNKNOWN_VALUE } from '../../utils/format/text';
import type { Ppr } from '../../utils/ppr/types';
import { formatClockTime } from '../../utils/time/clockTimes';
import { describeDay } from '../../utils/time/dayLabels';
import { formatDate } from '../../utils/time/plainDates';
import { getUkDate } from '../../utils/time/ukTime';

/** Drawn in SVG because iOS cannot dash a single border. */
function DashedDivider(): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width="100%" height={5}>
      <Line
        x1={0}
        y1={2.5}
        x2="100%"
        y2={2.5}
        stroke={colors.chartBarMuted}
        strokeDasharray="3 3"
      />
    </Svg>
  );
}

export function PprTimeStats({ ppr: { eta, etd } }: { ppr: Ppr }): ReactNode {
  const { t } = useTranslation();
  const departureDate = getUkDate(etd ?? eta);
  return (
    <>
      <Stat label={t('ppr.fields.arrive')} value={formatClockTime(eta, 'uk')} />
      <Stat
        label={t('ppr.fields.depart')}
        value={etd ? formatClockTime(etd, 'uk') : UNKNOWN_VALUE}
        unit={departureDate === getUkDate(eta) ? undefined : formatDate(departureDate, 'dayMonth')}
      />
    </>
  );
}

export function PprCard({ ppr }: { ppr: Ppr }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const isNarrow = useIsNarrowScreen();
  const { tone, badgeIcon, label, cardLabel } = getPprAppearance(ppr, today);
  return (
    <SummaryCard gap={10}>
      <Row justify="space-between">
        <Text variant="caption">{describeDay(getUkDate(ppr.eta), today)}</Text>
        <Badge tone={tone} icon={badgeIcon} label={isNarrow ? label : cardLabel} />
      </Row>
      <AirfieldTitle airfield={ppr.airfield} />
      <StatRow>
        <PprTimeStats ppr={ppr} />
        <Stat label={t('ppr.fields.aircraft')} value={ppr.registration || UNKNOWN_VALUE} />
        <Stat
          label={t(isNarrow ? 'ppr.fields.onBoardShort' : 'ppr.fields.onBoard')}
          value={String(ppr.personsOnBoard)}
        />
      </StatRow>
      {ppr.operatorMessage !== '' && (
        <>
          <DashedDivider />
          <Text>{t('ppr.quotedMessage', { message: ppr.operatorMessage })}</Text>
        </>
      )}
    </SummaryCard>
  );
}
