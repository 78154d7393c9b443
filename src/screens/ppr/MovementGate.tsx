import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CallButton } from './airfieldButtons';
import { ContactAirfieldForm } from './ContactAirfieldForm';
import { Screen } from '../../components/Screen';
import { SignInPrompt } from '../../components/SignInPrompt';
import { useIsSignedIn } from '../../state/account/profile';
import { useAirfield, useGuideSyncQuery } from '../../state/airfields/guide';
import { type MovementFormParams, usePilotFormValues } from '../../state/ppr/formDefaults';
import { getShortName } from '../../utils/airfields/names';
import type { Airfield } from '../../utils/airfields/types';
import type { MovementFormValues } from '../../utils/ppr/formSchemas';
import type { MovementKind } from '../../utils/ppr/types';
import { UnavailableAirfieldScreen } from '../airfields/UnavailableAirfieldScreen';

export interface PilotFormProps {
  airfield: Airfield;
  defaultValues: MovementFormValues;
}

interface MovementGateProps {
  kind: MovementKind;
  params: MovementFormParams;
  children(props: PilotFormProps): ReactNode;
}

/** Renders `children` if the user is signed in and the airfield has an operator to read it. */
export function MovementGate({ kind, params, children }: MovementGateProps): ReactNode {
  const { t } = useTranslation();
  const airfield = useAirfield(params.airfieldId);
  const defaultValues = usePilotFormValues(kind, params);
  const isSignedIn = useIsSignedIn();
  // Mounting the query fetches the latest notices and closures.
  useGuideSyncQuery();

  if (!airfield) return <UnavailableAirfieldScreen />;
  if (!airfield.hasOperator)
    return <ContactAirfieldForm kind={kind} airfield={airfield} defaultValues={defaultValues} />;
  if (isSignedIn) return children({ airfield, defaultValues });

  const name = getShortName(airfield);
  return (
    <Screen kind="modal" title={t(`ppr.titles.${kind}`)}>
      <SignInPrompt
        icon="clipboard-check-outline"
        title={name}
        message={t(`ppr.signIn.${kind}`, { name })}
      />
      <CallButton variant="surface" airfield={airfield} />
    </Screen>
  );
}
