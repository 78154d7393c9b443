import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Stat, StatRow } from '../../components/Stat';
import { UNKNOWN_VALUE } from '../../utils/format/text';
import { type Traffic, TRAFFIC_DIRECTIONS } from '../../utils/ppr/types';

export function TrafficStats({ traffic }: { traffic: Traffic | undefined }): ReactNode {
  const { t } = useTranslation();
  return (
    <StatRow>
      {TRAFFIC_DIRECTIONS.map((direction) => {
        const entries = traffic?.[direction];
        const remainingCount = entries?.filter(({ completedAt }) => completedAt === null).length;
        return (
          <Stat
            key={direction}
            size="title"
            label={t(`traffic.remaining.${direction}`)}
            value={String(remainingCount ?? UNKNOWN_VALUE)}
            unit={entries?.length ? t('traffic.total', { count: entries.length }) : undefined}
          />
        );
      })}
    </StatRow>
  );
}
