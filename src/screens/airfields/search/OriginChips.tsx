import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SearchOrigin } from './useSearchOrigin';
import { Chip, ChipRow } from '../../../components/Chip';
import { useHomeAirfield } from '../../../state/airfields/myAirfields';
import { getShortName } from '../../../utils/airfields/names';
import type { Airfield } from '../../../utils/airfields/types';
import { AirfieldSheet } from '../AirfieldSheet';
import { usePositionRequest } from '../usePositionRequest';

export function OriginChips({ origin }: { origin: SearchOrigin }): ReactNode {
  const { t } = useTranslation();
  const home = useHomeAirfield();
  const requestPosition = usePositionRequest();
  const [initialChoice] = useState(origin.choice);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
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
          onPress={() => setIsSheetOpen(true)}
        />
        <Chip
          icon="crosshairs-gps"
          label={t('airfields.position.mine')}
          isSelected={origin.choice.kind === 'gps'}
          onPress={selectGps}
        />
      </ChipRow>
      {isSheetOpen && (
        <AirfieldSheet
          title={t('airfields.origin.title')}
          onSelect={selectAirfield}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
