import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import type { MovementIds } from '../../../state/ppr/movementUpdates';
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
  refusedId: string;
  onReplace(ids: MovementIds): void;
  onKeep(): void;
  onClose(): void;
}

export function AlreadySentSheet({
  refusedId,
  onReplace,
  onKeep,
  onClose,
}: AlreadySentSheetProps): ReactNode {
  const { t } = useTranslation();
  // The IDs are fixed while the sheet is open, so a double tap makes one replacement.
  const [replacementIds] = useState(() => ({ id: randomUUID(), replacesId: refusedId }));
  return (
    <Sheet title={t('ppr.alreadySent.title')} onClose={onClose}>
      <Banner tone="warning" icon="alert-outline" message={t('ppr.alreadySent.message')} />
      <Button label={t('ppr.alreadySent.replace')} onPress={() => onReplace(replacementIds)} />
      <Button variant="surface" label={t('ppr.alreadySent.keep')} onPress={onKeep} />
    </Sheet>
  );
}
