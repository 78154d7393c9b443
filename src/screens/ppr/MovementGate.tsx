import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CallButton } from './airfieldButtons';
import { ContactAirfieldForm } from './ContactAirfieldForm';
import { Screen } from '../../components/Screen';
import { SignInPrompt } from '../../components/SignInPrompt';
import { useIsSignedIn } from '../../state/account/profile';
import { useAirfield, useGuideSyncQuery } from '../../state/airfields/guide';
import { getShortName } from '../../utils/airfields/names';
import type { Airfield } from '../../utils/airfields/types';
import type { MovementKind } from '../../utils/ppr/types';
import { UnavailableAirfieldScreen } from '../airfields/UnavailableAirfieldScreen';

interface MovementGateProps {
  kind: MovementKind;
  airfieldId: string;
  date?: string;
  children(airfield: Airfield): ReactNode;
}

/** Renders `children` if the user is signed in and the airfield has an operator to read it. */
export function MovementGate({ kind, airfieldId, date, children }: MovementGateProps): ReactNode {
  const { t } = useTranslation();
  const airfield = useAirfield(airfieldId);
  const isSignedIn = useIsSignedIn();
  // Mounting the query fetches the latest notices and closures.
  useGuideSyncQuery();

  if (!airfield) return <UnavailableAirfieldScreen />;
  if (!airfield.hasOperator)
    return <ContactAirfieldForm kind={kind} airfield={airfield} date={date} />;
  if (isSignedIn) return children(airfield);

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
