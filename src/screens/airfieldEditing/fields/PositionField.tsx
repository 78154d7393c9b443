import { type ReactNode, useRef, useState } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { FieldError } from '../../../components/forms/FieldError';
import { IconButton } from '../../../components/IconButton';
import { Column } from '../../../components/layout';
import { AirfieldMap } from '../../../components/map/AirfieldMap';
import { createWaypointMarker } from '../../../components/map/markers';
import { Text } from '../../../components/Text';
import { CARD_PADDING } from '../../../components/theme/metrics';
import { useAirfields } from '../../../state/airfields/guide';
import { useHomeAirfield } from '../../../state/airfields/myAirfields';
import type { AirfieldFormValues } from '../../../utils/airfieldEditing/airfieldForm';
import { formatCoordinates } from '../../../utils/airfields/labels';
import { computeBounds } from '../../../utils/geo/bounds';
import type { Coordinates } from '../../../utils/geo/coordinates';
import { LocateButton } from '../../airfields/map/LocateButton';

const SITE_RADIUS_NM = 0.75;
const REGION_RADIUS_NM = 25;
const NM_PER_LATITUDE_DEGREE = 60;
const ZOOM_FACTOR_PER_TAP = 6;
const PIN_Z_INDEX = 10;

/** The position in the surrounding airfield form, or null before one is chosen. */
export function useFormPosition(): Coordinates | null {
  const { control } = useFormContext<AirfieldFormValues>();
  const [latitude, longitude] = useWatch({ control, name: ['latitude', 'longitude'] });
  return latitude === null || longitude === null ? null : { latitude, longitude };
}

/** Each tap moves the pin and zooms towards it, until the map shows a single site. */
export function PositionField({ hasAirfieldPins }: { hasAirfieldPins?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { control, setValue, clearErrors } = useFormContext<AirfieldFormValues>();
  const { errors } = useFormState({ control });
  const airfields = useAirfields();
  const home = useHomeAirfield();
  const position = useFormPosition();
  const [isSatellite, setIsSatellite] = useState(false);
  const [bounds, setBounds] = useState(() =>
    position
      ? computeBounds([position], SITE_RADIUS_NM)
      : computeBounds(home ? [home] : [], REGION_RADIUS_NM),
  );
  const visibleBounds = useRef(bounds);

  function setPosition({ latitude, longitude }: Coordinates): void {
    setValue('latitude', Number(latitude.toFixed(5)), { shouldDirty: true });
    setValue('longitude', Number(longitude.toFixed(5)), { shouldDirty: true });
    clearErrors(['latitude', 'longitude']);
    const { north, south } = visibleBounds.current;
    const visibleRadiusNm = ((north - south) / 2) * NM_PER_LATITUDE_DEGREE;
    if (visibleRadiusNm > 2 * SITE_RADIUS_NM) {
      const radiusNm = Math.max(SITE_RADIUS_NM, visibleRadiusNm / ZOOM_FACTOR_PER_TAP);
      setBounds(computeBounds([{ latitude, longitude }], radiusNm));
    }
  }

  const marker = position && {
    ...createWaypointMarker('position', position, ''),
    accessibilityLabel: t('airfieldEditing.fields.latitude'),
    zIndex: PIN_Z_INDEX,
  };
  return (
    <Card style={styles.card}>
      <View style={styles.map}>
        <AirfieldMap
          airfields={hasAirfieldPins ? airfields : []}
          accessibilityLabel={t('airfieldEditing.position.mapLabel')}
          bounds={bounds}
          isSatellite={isSatellite}
          markers={marker ? [marker] : []}
          onPress={setPosition}
          onPinPress={(pin) => setPosition(pin.position)}
          onBoundsChange={(newBounds) => (visibleBounds.current = newBounds)}
        />
        <Column gap={8} style={styles.buttons}>
          <IconButton
            variant="floating"
            icon={isSatellite ? 'map-outline' : 'layers-outline'}
            label={t(isSatellite ? 'airfields.map.showStandard' : 'airfields.map.showSatellite')}
            onPress={() => setIsSatellite(!isSatellite)}
          />
          <LocateButton onLocate={setPosition} />
        </Column>
      </View>
      <Column>
        <Text variant="bodyMedium">
          {position ? formatCoordinates(position) : t('airfieldEditing.position.prompt')}
        </Text>
        {position && <Text variant="caption">{t('airfieldEditing.position.move')}</Text>}
        <FieldError message={(errors.latitude ?? errors.longitude)?.message} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  map: { height: 240, marginTop: -CARD_PADDING, marginHorizontal: -CARD_PADDING },
  buttons: { position: 'absolute', top: 12, right: 12 },
});
