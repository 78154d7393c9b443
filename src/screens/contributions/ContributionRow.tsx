import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import type { IconName } from '../../components/Icon';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { getContributionTitle } from '../../utils/contributions/labels';
import type { Contribution, ContributionKind } from '../../utils/contributions/types';
import { joinDetails } from '../../utils/format/text';
import { formatDate } from '../../utils/time/plainDates';
import { getUkDate } from '../../utils/time/ukTime';

export const KIND_ICONS: Record<ContributionKind, IconName> = {
  correction: 'pencil-outline',
  airfield: 'map-marker-plus-outline',
  aircraftType: 'airplane-plus',
  event: 'flag-outline',
  operatorClaim: 'shield-account-outline',
};

const STATUS_TONES = { pending: 'warning', approved: 'success', rejected: 'danger' } as const;

export function StatusBadge({ status }: Pick<Contribution, 'status'>): ReactNode {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`contributions.statuses.${status}`)} />;
}

interface ContributionRowProps extends Pick<ListRowProps, 'trailing' | 'onPress'> {
  contribution: Contribution;
}

/** A rejection's reason takes the place of the kind and date. */
export function ContributionRow({ contribution, ...row }: ContributionRowProps): ReactNode {
  const { t } = useTranslation();
  const { proposal, reason, createdAt } = contribution;
  return (
    <ListRow
      icon={KIND_ICONS[proposal.kind]}
      title={getContributionTitle(contribution)}
      caption={
        reason ||
        joinDetails(
          t(`contributions.kinds.${proposal.kind}`),
          formatDate(getUkDate(createdAt), 'dayMonth'),
        )
      }
      hasChevron={!row.trailing}
      {...row}
    />
  );
}
