import { useNavigation } from '@react-navigation/native';
import { createContext, type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';

export const IsSessionExpiredContext = createContext(false);

/** Signing in hides the banner and returns to its screen with the input intact. */
export function ExpiredSessionBanner({ message }: { message: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useContext(IsSessionExpiredContext)) return null;
  return (
    <Banner
      tone="danger"
      icon="account-clock-outline"
      message={message}
      action={{ label: t('common.signIn'), onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
