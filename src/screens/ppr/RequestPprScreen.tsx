import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AirfieldWarnings } from './AirfieldWarnings';
import { ContactCard } from './form/ContactCard';
import { FlightSection } from './form/FlightSection';
import { MovementForm } from './form/MovementForm';
import { VisitTimesSection } from './form/timeSections';
import { MovementGate, type PilotFormProps } from './MovementGate';
import { AirfieldSummary } from '../../components/airfields/AirfieldSummary';
import { useProfileCompletion } from '../../state/ppr/formDefaults';
import { useRequestPprMutation } from '../../state/ppr/pprs';
import { areAllRunwaysClosed } from '../../utils/airfields/runways';
import { formatCompactGbp } from '../../utils/format/money';
import { joinDetails } from '../../utils/format/text';
import { pprSchema } from '../../utils/ppr/formSchemas';
import { BriefingSection } from '../airfields/page/BriefingSection';
import { VisitingSection } from '../airfields/page/VisitingSection';
import type { ScreenProps } from '../navigation/types';

function PprForm({ airfield, defaultValues }: PilotFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mutation = useRequestPprMutation(airfield.id);
  const completeProfile = useProfileCompletion();

  const caption = joinDetails(
    airfield.landingFeeGbp &&
      t('ppr.request.fee', { amount: formatCompactGbp(airfield.landingFeeGbp) }),
    t(
      airfield.autoAcceptsPpr && !areAllRunwaysClosed(airfield.runways)
        ? 'ppr.request.usuallyInstant'
        : 'ppr.request.repliesLater',
    ),
  );
  return (
    <MovementForm
      title={t('ppr.titles.ppr')}
      submitLabel={t('ppr.request.send')}
      defaultValues={defaultValues}
      schema={pprSchema}
      mutation={mutation}
      recipient={airfield}
      onSent={(ppr) => {
        completeProfile(ppr);
        navigation.dispatch(StackActions.replace('Ppr', { pprId: ppr.id }));
      }}
    >
      <AirfieldSummary airfield={airfield} caption={caption} />
      <AirfieldWarnings airfield={airfield} />
      <VisitTimesSection />
      <FlightSection placeName="origin" />
      <ContactCard />
      <BriefingSection airfield={airfield} />
      <VisitingSection airfield={airfield} />
    </MovementForm>
  );
}

export function RequestPprScreen({ route: { params } }: ScreenProps<'RequestPpr'>): ReactNode {
  return (
    <MovementGate kind="ppr" params={params}>
      {(props) => <PprForm {...props} />}
    </MovementGate>
  );
}
