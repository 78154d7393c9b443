import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';

interface SignInPromptProps {
  icon: IconName;
  title: string;
  /** What an account adds on this screen. */
  message: string;
}

/** The signed-out state. Signing in returns to the screen that shows it. */
export function SignInPrompt(props: SignInPromptProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      {...props}
      action={{ label: t('common.signIn'), onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
