import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/toast';
import { useBlankFormValues } from '../../state/ppr/formDefaults';
import { usePhonedBookOutMutation, usePhonedPprMutation } from '../../state/traffic/traffic';
import { phonedBookOutSchema, phonedPprSchema } from '../../utils/ppr/formSchemas';
import type { ScreenProps } from '../navigation/types';
import { ContactCard } from '../ppr/form/ContactCard';
import { FlightSection } from '../ppr/form/FlightSection';
import { MovementForm } from '../ppr/form/MovementForm';
import { DepartureTimeSection, VisitTimesSection } from '../ppr/form/timeSections';

function useEntryConfirmation(): (entry: { registration: string }) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return ({ registration }) => {
    showToast(t('traffic.phoned.saved', { registration }));
    navigation.goBack();
  };
}

export function PhonedArrivalScreen({ route }: ScreenProps<'PhonedArrival'>): ReactNode {
  const { t } = useTranslation();
  const defaultValues = useBlankFormValues('ppr');
  const mutation = usePhonedPprMutation(route.params.airfieldId);
  const confirmEntry = useEntryConfirmation();
  return (
    <MovementForm
      title={t('traffic.phoned.add.inbound')}
      submitLabel={t('traffic.phoned.save')}
      defaultValues={defaultValues}
      schema={phonedPprSchema}
      mutation={mutation}
      onSent={confirmEntry}
    >
      <FlightSection placeName="origin" hasFleetChips={false} />
      <VisitTimesSection />
      <ContactCard />
    </MovementForm>
  );
}

export function PhonedDepartureScreen({ route }: ScreenProps<'PhonedDeparture'>): ReactNode {
  const { t } = useTranslation();
  const defaultValues = useBlankFormValues('bookOut');
  const mutation = usePhonedBookOutMutation(route.params.airfieldId);
  const confirmEntry = useEntryConfirmation();
  return (
    <MovementForm
      title={t('traffic.phoned.add.outbound')}
      submitLabel={t('traffic.phoned.save')}
      defaultValues={defaultValues}
      schema={phonedBookOutSchema}
      mutation={mutation}
      onSent={confirmEntry}
    >
      <FlightSection placeName="destination" hasFleetChips={false} />
      <DepartureTimeSection />
      <ContactCard />
    </MovementForm>
  );
}
