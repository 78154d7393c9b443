import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/IconButton';
import type { Coordinates } from '../../../utils/geo/coordinates';
import { usePositionRequest } from '../usePositionRequest';

export function LocateButton({ onLocate }: { onLocate(position: Coordinates): void }): ReactNode {
  const { t } = useTranslation();
  const requestPosition = usePositionRequest();

  async function locatePhone(): Promise<void> {
    const position = await requestPosition();
    if (position) onLocate(position);
  }

  return (
    <IconButton
      variant="floating"
      icon="crosshairs-gps"
      label={t('airfields.position.mine')}
      onPress={locatePhone}
    />
  );
}
