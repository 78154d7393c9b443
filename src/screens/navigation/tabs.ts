import type { AppParamList, TabParamList } from './types';
import type { IconName } from '../../components/Icon';
import { t } from '../../utils/i18n';

interface TabDefinition {
  name: keyof TabParamList;
  label: string;
  icon: IconName;
  rootScreen: keyof AppParamList;
}

export const TABS: TabDefinition[] = [
  {
    name: 'AirfieldsTab',
    label: t('common.tabs.airfields'),
    icon: 'map-marker-radius-outline',
    rootScreen: 'AirfieldMap',
  },
  {
    name: 'PlansTab',
    label: t('common.tabs.plans'),
    icon: 'calendar-blank-outline',
    rootScreen: 'Plans',
  },
  { name: 'FlyTab', label: t('common.tabs.fly'), icon: 'airplane-takeoff', rootScreen: 'Fly' },
  {
    name: 'LogbookTab',
    label: t('common.tabs.logbook'),
    icon: 'book-open-variant-outline',
    rootScreen: 'Logbook',
  },
  {
    name: 'AccountTab',
    label: t('common.tabs.account'),
    icon: 'account-circle-outline',
    rootScreen: 'Account',
  },
];
