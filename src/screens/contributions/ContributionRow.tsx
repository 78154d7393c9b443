import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { KIND_ICONS } from './kindIcons';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { getContributionTitle } from '../../utils/contributions/labels';
import type { Contribution } from '../../utils/contributions/types';
import { joinDetails } from '../../utils/format/text';
import { formatUkDate } from '../../utils/time/dayLabels';

interface ContributionRowProps extends Pick<ListRowProps, 'trailing' | 'onPress'> {
  contribution: Contribution;
}

/** A rejection's reason replaces the date and kind. */
export function ContributionRow({ contribution, ...row }: ContributionRowProps): ReactNode {
  const { t } = useTranslation();
  const { proposal, reason, createdAt } = contribution;
  return (
    <ListRow
      icon={KIND_ICONS[proposal.kind]}
      title={getContributionTitle(contribution)}
      caption={
        reason ||
        joinDetails(formatUkDate(createdAt, 'dayMonth'), t(`contributions.kinds.${proposal.kind}`))
      }
      hasChevron={!row.trailing}
      {...row}
    />
  );
}
