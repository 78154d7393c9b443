import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ListRow';
import { Figure } from '../../../components/Stat';
import { useChargeStatus, useLinkedEntries } from '../../../state/syndicates/charges';
import { useSyndicate } from '../../../state/syndicates/syndicates';
import { formatGbp } from '../../../utils/format/money';
import { joinDetails } from '../../../utils/format/text';
import { appendFuelCredit, describeCharge } from '../../../utils/syndicates/labels';
import { formatMeterRange } from '../../../utils/syndicates/meter';
import type { Charge } from '../../../utils/syndicates/types';

const STATUS_STYLES = {
  sent: { icon: 'account-group-outline', tone: 'neutral' },
  pending: { icon: 'cloud-upload-outline', tone: 'warning' },
  rejected: { icon: 'alert-circle-outline', tone: 'danger' },
} as const;

export function AmountDueRow({ charge }: { charge: Charge }): ReactNode {
  const { t } = useTranslation();
  const costGbp = Number(charge.costGbp);
  return (
    <ListRow
      title={t(costGbp < 0 ? 'syndicates.readings.credit' : 'syndicates.readings.due')}
      caption={appendFuelCredit(describeCharge(charge), charge.fuelPaidGbp)}
      trailing={<Figure value={formatGbp(Math.abs(costGbp))} />}
    />
  );
}

/** Tells a logbook entry's screens where it is logged, and leads to that syndicate flight. */
export function LinkedChargeRow({ charge }: { charge: Charge }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useChargeStatus(charge.id);
  const legCount = useLinkedEntries(charge.id).length;
  const isMember = useSyndicate(charge.syndicateId) !== undefined;
  const path = { syndicateId: charge.syndicateId, flightId: charge.id };
  return (
    <ListRow
      {...STATUS_STYLES[status]}
      title={charge.syndicateName}
      caption={joinDetails(
        `${t(`syndicates.meters.${charge.meterKind}`)} ${formatMeterRange(charge)}`,
        legCount > 1 && t('syndicates.link.legCount', { count: legCount }),
        charge.isVoid && t('syndicates.log.removed'),
        status === 'pending' && t('syndicates.log.pending'),
        status === 'rejected' && t('syndicates.link.rejected'),
      )}
      onPress={
        isMember && status === 'sent'
          ? () => navigation.navigate('SyndicateFlight', path)
          : undefined
      }
    />
  );
}
