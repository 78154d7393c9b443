import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Column } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { useNowMs } from '../../../state/clock';
import {
  describeValidity,
  hasNoticeStarted,
  listUnexpiredNotices,
} from '../../../utils/airfields/notices';
import type { Airfield } from '../../../utils/airfields/types';
import { joinDetails } from '../../../utils/format/text';

export function NoticesSection({ airfield }: { airfield: Airfield }): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  return (
    <Column gap={8}>
      {listUnexpiredNotices(airfield.notices, nowMs).map((notice) => {
        const isInForce = hasNoticeStarted(notice, nowMs);
        return (
          <Banner
            key={notice.id}
            tone={isInForce ? 'warning' : 'neutral'}
            icon={isInForce ? 'alert-outline' : 'calendar-clock-outline'}
            title={notice.text}
            message={joinDetails(t('airfields.notices.source'), describeValidity(notice, nowMs))}
          />
        );
      })}
      <Text variant="caption" align="center">
        {t('airfields.notices.notams')}
      </Text>
    </Column>
  );
}
