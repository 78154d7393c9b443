import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Row } from '../../components/layout';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';

interface DepartureButtonsProps {
  airfieldId: string;
  /** Undefined until the pilot selects an aircraft. */
  aircraftId?: string;
}

/** What a pilot needs from the airfield just before departure. */
export function DepartureButtons({ airfieldId, aircraftId }: DepartureButtonsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowScreen();
  return (
    <Row>
      <Button
        flex={1}
        variant="surface"
        icon={isNarrow ? undefined : 'weather-partly-cloudy'}
        label={t('weather.action')}
        onPress={() => navigation.navigate('Weather', { airfieldId })}
      />
      <Button
        flex={1}
        variant="surface"
        icon={isNarrow ? undefined : 'airplane-takeoff'}
        label={t('ppr.titles.bookOut')}
        onPress={() => navigation.navigate('BookOut', { airfieldId, aircraftId })}
      />
    </Row>
  );
}
