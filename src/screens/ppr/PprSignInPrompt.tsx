import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInPrompt } from '../../components/SignInPrompt';

export function PprSignInPrompt(): ReactNode {
  const { t } = useTranslation();
  return (
    <SignInPrompt
      icon="clipboard-check-outline"
      title={t('ppr.list.signInTitle')}
      message={t('ppr.list.signIn')}
    />
  );
}
