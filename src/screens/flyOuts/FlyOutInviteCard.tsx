import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FlyOutProps } from './FlyOutGate';
import { InviteCodeCard } from '../../components/invites/InviteCodeCard';
import { getShortName } from '../../utils/airfields/names';
import { formatDate } from '../../utils/time/plainDates';

export function FlyOutInviteCard({ flyOut, destination }: FlyOutProps): ReactNode {
  const { t } = useTranslation();
  const code = flyOut.inviteCode;
  // The message can be forwarded to someone who may not see a private airfield.
  const name = destination.isPrivate ? t('flyOuts.privateAirfield') : getShortName(destination);
  const date = formatDate(flyOut.date, 'weekdayDayMonth');
  return (
    <InviteCodeCard code={code} shareMessage={t('flyOuts.invitation', { name, date, code })} />
  );
}
