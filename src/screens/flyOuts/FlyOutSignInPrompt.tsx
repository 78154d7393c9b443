import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInPrompt } from '../../components/SignInPrompt';

export const FLY_OUT_ICON = 'map-marker-path';

export function FlyOutSignInPrompt(): ReactNode {
  const { t } = useTranslation();
  return (
    <SignInPrompt
      icon={FLY_OUT_ICON}
      title={t('flyOuts.empty.title')}
      message={t('flyOuts.signIn')}
    />
  );
}
