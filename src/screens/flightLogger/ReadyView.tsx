import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CockpitButton } from './CockpitButton';
import { DepartureButtons } from './DepartureButtons';
import { GPS_TIMEOUT_MS, GpsBadge } from './GpsBadge';
import { KeepAwakeRow } from './KeepAwakeRow';
import { LocationBanner, LocationPrompt } from './locationNotices';
import { MapCard } from './MapCard';
import { NearestAirfieldCard } from './NearestAirfieldCard';
import { PositionMap } from './PositionMap';
import { useRecordingControls } from './useRecordingControls';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen, ScrollContent } from '../../components/Screen';
import { Section } from '../../components/Section';
import { ListSkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useAirfields } from '../../state/airfields/guide';
import { useNowMs } from '../../state/clock';
import { hasPreciseLocation } from '../../state/device/location';
import { useLiveFix, useLocationStatus } from '../../state/location/locationStatus';
import { useAircraftByRecentUse } from '../../state/logbook/aircraft';
import { findNearest } from '../../utils/flightDetection/sites';
import { AircraftChips } from '../aircraft/AircraftChips';

const LOCAL_AREA_RADIUS_NM = 38;

function CurrentPosition({ aircraftId }: { aircraftId?: string }): ReactNode {
  const fix = useLiveFix(useIsFocused());
  const airfields = useAirfields();
  const trail = useMemo(() => (fix ? [fix] : []), [fix]);
  const nowMs = useNowMs(GPS_TIMEOUT_MS);
  const isGpsLost = fix !== null && nowMs - fix.timestampMs > GPS_TIMEOUT_MS;
  const nearest = fix && findNearest(airfields, fix);
  return (
    <>
      <MapCard badges={<GpsBadge fix={fix} isLost={isGpsLost} />}>
        <PositionMap
          fix={fix}
          trail={trail}
          nearest={nearest ?? undefined}
          marginNm={LOCAL_AREA_RADIUS_NM}
        />
      </MapCard>
      {nearest && <NearestAirfieldCard airfield={nearest} position={fix} />}
      {nearest && <DepartureButtons airfieldId={nearest.id} aircraftId={aircraftId} />}
    </>
  );
}

export function ReadyView(): ReactNode {
  const { t } = useTranslation();
  const { status, requestUpgrade } = useLocationStatus(useIsFocused());
  const { startFlight } = useRecordingControls();
  const fleet = useAircraftByRecentUse();
  const [selectedId, setSelectedId] = useState<string>();
  const registration = (fleet.find(({ id }) => id === selectedId) ?? fleet[0])?.registration ?? '';
  const isGpsReady = hasPreciseLocation(status);
  const isGpsBlocked = !isGpsReady && status !== undefined && status !== 'undetermined';

  async function startWithGps(): Promise<void> {
    if (isGpsReady || hasPreciseLocation(await requestUpgrade()))
      await startFlight('gps', registration);
  }

  const startWithoutGps = (): Promise<void> => startFlight('manual', registration);

  return (
    <Screen kind="tab" title={t('common.tabs.fly')} isScrolling={false}>
      <ScrollContent>
        {!status && <ListSkeleton />}
        {status === 'foregroundOnly' && (
          <LocationBanner status={status} onRequestUpgrade={requestUpgrade} />
        )}
        {status && !isGpsReady && (
          <LocationPrompt status={status} onRequestUpgrade={requestUpgrade} />
        )}
        <Section title={t('flightForm.aircraft')}>
          <AircraftChips
            selectedRegistration={registration}
            onSelect={({ id }) => setSelectedId(id)}
          />
        </Section>
        {isGpsReady && <CurrentPosition aircraftId={selectedId} />}
        {!isGpsBlocked && (
          <ListCard>
            {isGpsReady && <KeepAwakeRow />}
            <ListRow
              icon="timer-outline"
              title={t('flightLogger.withoutGps')}
              caption={t('flightLogger.withoutGpsCaption')}
              onPress={startWithoutGps}
            />
          </ListCard>
        )}
        {isGpsReady && (
          <Text variant="caption" align="center">
            {t('flightLogger.startHint')}
          </Text>
        )}
      </ScrollContent>
      {isGpsBlocked ? (
        <CockpitButton
          icon="timer-outline"
          label={t('flightLogger.stampOffBlocks')}
          onPress={startWithoutGps}
        />
      ) : (
        <CockpitButton
          icon="play"
          label={t('flightLogger.start')}
          isDisabled={!status}
          onPress={startWithGps}
        />
      )}
    </Screen>
  );
}
