import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionTile } from '../ActionTile';
import { callPhone } from '../links';

/** Renders nothing if `phone` is unknown. */
export function CallTile({ phone }: { phone: string | null }): ReactNode {
  const { t } = useTranslation();
  if (!phone) return null;
  return (
    <ActionTile icon="phone-outline" label={t('common.call')} onPress={() => callPhone(phone)} />
  );
}
