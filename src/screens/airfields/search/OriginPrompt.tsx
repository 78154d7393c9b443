import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { OriginChips } from './OriginChips';
import type { SearchOrigin } from './useSearchOrigin';
import { EmptyState } from '../../../components/EmptyState';
import { ScrollContent } from '../../../components/Screen';
import { useCurrentPosition } from '../../../state/location/currentPosition';
import { usePositionRequest } from '../usePositionRequest';

/** Fills a search tab while `origin` has no position. */
export function OriginPrompt({ origin }: { origin: SearchOrigin }): ReactNode {
  const { t } = useTranslation();
  const { isDenied } = useCurrentPosition();
  const requestPosition = usePositionRequest();
  return (
    <ScrollContent>
      <OriginChips origin={origin} />
      <EmptyState
        icon="crosshairs-gps"
        title={t('airfields.origin.title')}
        message={t(isDenied ? 'airfields.origin.deniedMessage' : 'airfields.origin.message')}
        action={
          isDenied
            ? { label: t('common.openSettings'), onPress: () => Linking.openSettings() }
            : { label: t('airfields.position.use'), onPress: requestPosition }
        }
      />
    </ScrollContent>
  );
}
