import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Line } from 'react-native-svg';

import { MovementCard } from './MovementCard';
import { getPprAppearance } from './pprAppearance';
import { Stat } from '../../components/Stat';
import { Text } from '../../components/Text';
import { useTheme } from '../../components/theme/theme';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { useToday } from '../../state/clock';
import { UNKNOWN_VALUE } from '../../utils/format/text';
import type { Ppr } from '../../utils/ppr/types';
import { formatClockTime } from '../../utils/time/clockTimes';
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
    <MovementCard
      movement={ppr}
      date={getUkDate(ppr.eta)}
      badge={{ tone, icon: badgeIcon, label: isNarrow ? label : cardLabel }}
      timeStats={<PprTimeStats ppr={ppr} />}
    >
      {ppr.operatorMessage !== '' && (
        <>
          <DashedDivider />
          <Text>{t('ppr.quotedMessage', { message: ppr.operatorMessage })}</Text>
        </>
      )}
    </MovementCard>
  );
}
