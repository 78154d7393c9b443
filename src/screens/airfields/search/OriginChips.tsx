import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import type { SearchOrigin } from './useSearchOrigin';
import { Chip, ChipRow } from '../../../components/Chip';
import { EmptyState } from '../../../components/EmptyState';
import { ScrollContent } from '../../../components/Screen';
import { useHomeAirfield } from '../../../state/airfields/myAirfields';
import { useCurrentPosition } from '../../../state/location/currentPosition';
import { getShortName } from '../../../utils/airfields/names';
import type { Airfield } from '../../../utils/airfields/types';
import { AirfieldSheet } from '../AirfieldSheet';
import { usePositionRequest } from '../usePositionRequest';

export function OriginChips({ origin }: { origin: SearchOrigin }): ReactNode {
  const { t } = useTranslation();
  const home = useHomeAirfield();
  const requestPosition = usePositionRequest();
  const [initialChoice] = useState(origin.choice);
  const [isPicking, setIsPicking] = useState(false);
  const otherAirfield = origin.airfield === home ? undefined : origin.airfield;

  function selectAirfield({ id }: Airfield): void {
    origin.setChoice({ kind: 'airfield', airfieldId: id });
  }

  function selectGps(): void {
    origin.setChoice({ kind: 'gps' });
    void requestPosition();
  }

  return (
    <>
      <ChipRow>
        {initialChoice.kind === 'point' && (
          <Chip
            icon="map-marker-outline"
            label={t('airfields.origin.mapPoint')}
            isSelected={origin.choice.kind === 'point'}
            onPress={() => origin.setChoice(initialChoice)}
          />
        )}
        {home && (
          <Chip
            icon="home-outline"
            label={t('airfields.home')}
            isSelected={origin.airfield === home}
            onPress={() => selectAirfield(home)}
          />
        )}
        <Chip
          trailingIcon="chevron-down"
          label={otherAirfield ? getShortName(otherAirfield) : t('airfields.origin.airfield')}
          isSelected={otherAirfield !== undefined}
          onPress={() => setIsPicking(true)}
        />
        <Chip
          icon="crosshairs-gps"
          label={t('airfields.position.mine')}
          isSelected={origin.choice.kind === 'gps'}
          onPress={selectGps}
        />
      </ChipRow>
      {isPicking && (
        <AirfieldSheet
          title={t('airfields.origin.title')}
          onSelect={selectAirfield}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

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
