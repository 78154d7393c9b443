import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { getShortName } from '../../../utils/airfields/names';
import type { Airfield } from '../../../utils/airfields/types';
import { CallButton } from '../airfieldButtons';

interface UnconfirmedSheetProps {
  airfield: Airfield;
  onRetry(): void;
  onClose(): void;
}

export function UnconfirmedSheet({ airfield, onRetry, onClose }: UnconfirmedSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('ppr.unconfirmed.title')} onClose={onClose}>
      <Banner
        tone="danger"
        icon="cloud-off-outline"
        message={t('ppr.unconfirmed.message', { name: getShortName(airfield) })}
      />
      <Button label={t('ppr.unconfirmed.retry')} onPress={onRetry} />
      <CallButton variant="surface" airfield={airfield} />
    </Sheet>
  );
}

interface AlreadySentSheetProps {
  onReplace(): void;
  onKeep(): void;
  onClose(): void;
}

export function AlreadySentSheet({ onReplace, onKeep, onClose }: AlreadySentSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('ppr.alreadySent.title')} onClose={onClose}>
      <Banner tone="warning" icon="alert-outline" message={t('ppr.alreadySent.message')} />
      <Button label={t('ppr.alreadySent.replace')} onPress={onReplace} />
      <Button variant="surface" label={t('ppr.alreadySent.keep')} onPress={onKeep} />
    </Sheet>
  );
}
