import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactCard } from './form/ContactCard';
import { FlightSection } from './form/FlightSection';
import { MovementForm } from './form/MovementForm';
import { DepartureTimeSection } from './form/timeSections';
import { MovementGate, type PilotFormProps } from './MovementGate';
import { AirfieldSummary } from '../../components/airfields/AirfieldSummary';
import { Banner } from '../../components/Banner';
import { showErrorToast, showToast } from '../../components/toast';
import { useBookOutMutation, useCancelBookOutMutation } from '../../state/ppr/bookOuts';
import { useProfileCompletion } from '../../state/ppr/formDefaults';
import { getShortName } from '../../utils/airfields/names';
import { bookOutSchema } from '../../utils/ppr/formSchemas';
import type { ScreenProps } from '../navigation/types';

function BookOutForm({ airfield, defaultValues }: PilotFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mutation = useBookOutMutation(airfield.id);
  const cancellation = useCancelBookOutMutation();
  const completeProfile = useProfileCompletion();

  function undoBookOut(bookOutId: string): void {
    // The form has unmounted by now, which would drop the callbacks of `mutate`.
    cancellation
      .mutateAsync(bookOutId)
      .then(() => showToast(t('ppr.bookOut.cancelled')), showErrorToast);
  }

  return (
    <MovementForm
      title={t('ppr.titles.bookOut')}
      submitLabel={t('ppr.bookOut.send')}
      defaultValues={defaultValues}
      schema={bookOutSchema}
      mutation={mutation}
      recipient={airfield}
      onSent={(bookOut) => {
        completeProfile(bookOut);
        showToast(t('ppr.bookOut.sent', { name: getShortName(airfield) }), {
          action: { label: t('common.undo'), onPress: () => undoBookOut(bookOut.id) },
        });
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
    <MovementGate kind="bookOut" params={params}>
      {(props) => <BookOutForm {...props} />}
    </MovementGate>
  );
}
