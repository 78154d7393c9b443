import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { useNowMs } from '../../state/clock';
import { describeValidity, hasNoticeStarted } from '../../utils/airfields/notices';
import type { Notice } from '../../utils/airfields/types';

export function NoticeRow({ notice, onPress }: { notice: Notice; onPress?(): void }): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const isInForce = hasNoticeStarted(notice, nowMs);
  const status = t(`airfieldEditing.notices.${isInForce ? 'inForce' : 'scheduled'}`);
  return (
    <ListRow
      icon={isInForce ? 'alert-outline' : 'calendar-clock-outline'}
      tone={isInForce ? 'warning' : 'neutral'}
      title={notice.text}
      caption={`${status} ${describeValidity(notice, nowMs)}`}
      onPress={onPress}
    />
  );
}
