import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/IconButton';
import { showToast } from '../../../components/toast';
import { useIsSignedIn } from '../../../state/account/profile';
import {
  setFavourite,
  setHomeAirfield,
  useFavouriteAirfields,
  useHomeAirfield,
} from '../../../state/airfields/myAirfields';
import { getShortName } from '../../../utils/airfields/names';
import type { Airfield } from '../../../utils/airfields/types';

export function HomeButton({ airfield }: { airfield: Airfield }): ReactNode {
  const { t } = useTranslation();
  const home = useHomeAirfield();
  const isHome = home === airfield;
  const isGuest = !useIsSignedIn();

  function toggleHome(): void {
    setHomeAirfield(isHome ? null : airfield.id, { isGuest });
    showToast(
      t(isHome ? 'airfields.page.homeUnset' : 'airfields.page.homeSet', {
        name: getShortName(airfield),
      }),
      {
        action: {
          label: t('common.undo'),
          onPress: () => setHomeAirfield(home?.id ?? null, { isGuest }),
        },
      },
    );
  }

  return (
    <IconButton
      icon={isHome ? 'home' : 'home-outline'}
      color={isHome ? 'accent' : 'text'}
      label={t(isHome ? 'airfields.page.unsetHome' : 'airfields.page.setHome')}
      onPress={toggleHome}
    />
  );
}

/** Sends a guest to sign in, and adds the favourite if they return signed in. */
export function FavouriteButton({ airfield }: { airfield: Airfield }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const isFavourite = useFavouriteAirfields().includes(airfield);
  const isAwaitingSignIn = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (isAwaitingSignIn.current && isSignedIn) setFavourite(airfield.id, true);
      isAwaitingSignIn.current = false;
    }, [airfield.id, isSignedIn]),
  );

  function requestSignIn(): void {
    isAwaitingSignIn.current = true;
    navigation.navigate('SignIn');
  }

  function toggleFavourite(): void {
    setFavourite(airfield.id, !isFavourite);
    showToast(
      t(isFavourite ? 'airfields.page.favouriteRemoved' : 'airfields.page.favouriteAdded', {
        name: getShortName(airfield),
      }),
    );
  }

  return (
    <IconButton
      icon={isFavourite ? 'star' : 'star-outline'}
      color={isFavourite ? 'accent' : 'text'}
      label={t(isFavourite ? 'airfields.page.removeFavourite' : 'airfields.page.addFavourite')}
      onPress={isSignedIn || isFavourite ? toggleFavourite : requestSignIn}
    />
  );
}
