import { AccountScreen } from './AccountScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { ProfileScreen } from './ProfileScreen';
import { SignInScreen } from './SignInScreen';
import type { Routes } from '../navigation/types';
import { AboutScreen } from '../settings/AboutScreen';
import { SettingsScreen } from '../settings/SettingsScreen';

export type AccountParamList = {
  Account: undefined;
  SignIn: undefined;
  Profile: undefined;
  DeleteAccount: undefined;
  Settings: undefined;
  About: undefined;
};

export const accountRoutes: Routes<AccountParamList> = {
  Account: { component: AccountScreen, presentation: 'page' },
  SignIn: { component: SignInScreen, presentation: 'modal' },
  Profile: { component: ProfileScreen, presentation: 'modal' },
  DeleteAccount: { component: DeleteAccountScreen, presentation: 'fullScreen' },
  Settings: { component: SettingsScreen, presentation: 'page' },
  About: { component: AboutScreen, presentation: 'page' },
};
