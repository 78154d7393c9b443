import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { showShareFailure } from './shareFailure';
import { ListRow } from '../../components/ListRow';
import { useShareTrackMutation } from '../../state/logbookExport/sharing';
import type { Flight, TrackPoint } from '../../utils/logbook/records';

export function ShareTrackRow(props: { flight: Flight; track: TrackPoint[] }): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending } = useShareTrackMutation();
  return (
    <ListRow
      icon="map-marker-path"
      title={t('logbookExport.shareTrack')}
      onPress={() => {
        if (!isPending) mutate(props, { onError: showShareFailure });
      }}
    />
  );
}
