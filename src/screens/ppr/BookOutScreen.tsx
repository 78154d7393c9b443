import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactCard } from './form/ContactCard';
import { FlightSection } from './form/FlightSection';
import { MovementForm } from './form/MovementForm';
import { DepartureTimeSection } from './form/timeSections';
import { MovementGate } from './MovementGate';
import { AirfieldSummary } from '../../components/airfields/AirfieldSummary';
import { Banner } from '../../components/Banner';
import { showToast } from '../../components/toast';
import { usePilotFormValues, useProfileCompletion } from '../../state/ppr/formDefaults';
import { useBookOutMutation } from '../../state/ppr/pprs';
import { getShortName } from '../../utils/airfields/names';
import type { Airfield } from '../../utils/airfields/types';
import { bookOutSchema } from '../../utils/ppr/formSchemas';
import type { ScreenProps } from '../navigation/types';

function BookOutForm({ airfield }: { airfield: Airfield }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const defaultValues = usePilotFormValues('bookOut', airfield.id);
  const mutation = useBookOutMutation(airfield.id);
  const completeProfile = useProfileCompletion();
  return (
    <MovementForm
      title={t('ppr.titles.bookOut')}
      submitLabel={t('ppr.bookOut.send')}
      defaultValues={defaultValues}
      schema={bookOutSchema}
      mutation={mutation}
      recipient={airfield}
      onSent={(details) => {
        completeProfile(details);
        showToast(t('ppr.bookOut.sent', { name: getShortName(airfield) }));
        navigation.goBack();
      }}
    >
      <AirfieldSummary airfield={airfield} caption={t('ppr.bookOut.caption')} />
      <Banner
        icon="information-outline"
        title={t('ppr.bookOut.notFlightPlan')}
        message={t('ppr.bookOut.notFlightPlanMessage')}
      />
      <DepartureTimeSection />
      <FlightSection placeName="destination" />
      <ContactCard />
    </MovementForm>
  );
}

export function BookOutScreen({ route: { params } }: ScreenProps<'BookOut'>): ReactNode {
  return (
    <MovementGate kind="bookOut" {...params}>
      {(airfield) => <BookOutForm airfield={airfield} />}
    </MovementGate>
  );
}
