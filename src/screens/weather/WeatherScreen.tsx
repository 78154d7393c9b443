import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TodayView } from './forecast/TodayView';
import { WeekView } from './forecast/WeekView';
import { NowView } from './now/NowView';
import { QueryContent } from '../../components/QueryContent';
import { SampleDataLabel } from '../../components/SampleDataLabel';
import { Screen, ScrollContent } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { SourceNote } from '../../components/SourceNote';
import { radii } from '../../components/theme/metrics';
import { useAirfield } from '../../state/airfields/guide';
import { useNowMs } from '../../state/clock';
import { useWeatherQuery } from '../../state/weather/snapshots';
import { getShortName } from '../../utils/airfields/names';
import { UnavailableAirfieldScreen } from '../airfields/UnavailableAirfieldScreen';
import type { ScreenProps } from '../navigation/types';

const CREDIT_URL = 'https://open-meteo.com/';
const SKELETON_HEIGHTS = [262, 132, 200];
const VIEWS = [
  { name: 'now', Component: NowView },
  { name: 'today', Component: TodayView },
  { name: 'week', Component: WeekView },
] as const;

function WeatherSkeleton(): ReactNode {
  return (
    <Skeleton>
      {SKELETON_HEIGHTS.map((height) => (
        <SkeletonBlock key={height} height={height} radius={radii.card} />
      ))}
    </Skeleton>
  );
}

export function WeatherScreen({ route }: ScreenProps<'Weather'>): ReactNode {
  const { t } = useTranslation();
  const airfield = useAirfield(route.params.airfieldId);
  const query = useWeatherQuery(route.params.airfieldId);
  const nowMs = useNowMs();
  const [view, setView] = useState<(typeof VIEWS)[number]>(VIEWS[0]);
  if (!airfield) return <UnavailableAirfieldScreen />;

  const options = VIEWS.map((value) => ({ value, label: t(`weather.views.${value.name}`) }));
  return (
    <Screen
      title={t('weather.title', { name: getShortName(airfield) })}
      isScrolling={false}
      toolbar={<SegmentedControl options={options} value={view} onChange={setView} />}
      actions={query.data?.isSample && <SampleDataLabel />}
    >
      <ScrollContent key={view.name}>
        <QueryContent query={query} skeleton={<WeatherSkeleton />}>
          {(snapshot) => (
            <>
              <view.Component airfield={airfield} snapshot={snapshot} nowMs={nowMs} />
              <SourceNote
                message={t('weather.footnote')}
                linkLabel={t('weather.credit')}
                url={CREDIT_URL}
              />
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
