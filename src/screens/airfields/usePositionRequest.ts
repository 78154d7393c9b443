import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { showToast } from '../../components/toast';
import { useCurrentPosition } from '../../state/location/currentPosition';
import type { Coordinates } from '../../utils/geo/coordinates';

/** Returns a function that asks for the phone's position and tells the pilot if there is none. */
export function usePositionRequest(): () => Promise<Coordinates | null> {
  const { t } = useTranslation();
  const { requestPosition } = useCurrentPosition();
  return async () => {
    const position = await requestPosition();
    if (!position) {
      const action = { label: t('common.openSettings'), onPress: () => Linking.openSettings() };
      showToast(t('airfields.position.unavailable'), { isError: true, action });
    }
    return position;
  };
}
