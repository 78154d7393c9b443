import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useLicence, useRecency } from '../../state/recency/recency';
import { findMainClass, getPassengerStatus } from '../../utils/recency/recency';
import { summarisePassengerStatus } from '../../utils/recency/recencyLabels';

/** Passenger recency in the pilot's main class. A student has none. */
export function PassengerRecencyCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const licence = useLicence();
  const recency = findMainClass(useRecency());
  const openRecency = (): void => navigation.navigate('Logbook', { view: 'recency' });

  if (!licence) {
    return (
      <ListCard>
        <ListRow
          icon="calendar-check-outline"
          title={t('recency.setUp')}
          caption={t('recency.setUpCaption')}
          onPress={openRecency}
        />
      </ListCard>
    );
  }
  if (!recency) return null;
  const isCurrent = getPassengerStatus(recency, 'day').kind === 'current';
  return (
    <ListCard>
      <ListRow
        icon={isCurrent ? 'account-multiple-check' : 'account-multiple-remove'}
        tone={isCurrent ? 'success' : 'danger'}
        title={t(`recency.passengers.${isCurrent ? 'current' : 'notCurrent'}.summary`)}
        caption={summarisePassengerStatus(recency)}
        onPress={openRecency}
      />
    </ListCard>
  );
}
