import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../components/Icon';
import type { MenuItem } from '../../components/MenuButton';
import { useRecords } from '../../state/logbook/records';

interface LogbookActions {
  addFlight: { icon: IconName; label: string; onPress(): void };
  importLogbook: MenuItem;
  exportLogbook: MenuItem;
  bringForward: MenuItem;
}

/** The actions that both the header and the empty logbook offer. */
export function useLogbookActions(): LogbookActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasBroughtForward = useRecords('broughtForward').length > 0;
  return {
    addFlight: {
      icon: 'plus',
      label: t('logbook.addFlight'),
      onPress: () => navigation.navigate('FlightForm'),
    },
    importLogbook: {
      icon: 'file-import-outline',
      title: t('logbook.import'),
      caption: t('logbook.importCaption'),
      onPress: () => navigation.navigate('LogbookImport'),
    },
    exportLogbook: {
      icon: 'export-variant',
      title: t('logbook.export'),
      caption: t('logbook.exportCaption'),
      onPress: () => navigation.navigate('LogbookExport'),
    },
    bringForward: {
      icon: 'book-arrow-right-outline',
      ...(hasBroughtForward
        ? {
            title: t('totals.broughtForward.title'),
            caption: t('totals.broughtForward.caption'),
            onPress: () => navigation.navigate('BroughtForward'),
          }
        : {
            title: t('logbook.broughtForward'),
            caption: t('logbook.broughtForwardCaption'),
            onPress: () => navigation.navigate('BroughtForwardForm'),
          }),
    },
  };
}
