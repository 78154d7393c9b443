import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import type { Contribution } from '../../utils/contributions/types';

const STATUS_TONES = { pending: 'warning', approved: 'success', rejected: 'danger' } as const;

export function StatusBadge({ status }: Pick<Contribution, 'status'>): ReactNode {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`contributions.statuses.${status}`)} />;
}
