import { type ReactNode, useEffect } from 'react';

import { ActionsSection } from './ActionsSection';
import { AirfieldPageFrame } from './AirfieldPageFrame';
import { BriefingSection } from './BriefingSection';
import { CircuitSection } from './CircuitSection';
import { ContactSection } from './ContactSection';
import { DaylightSection } from './DaylightSection';
import { FacilitiesSection } from './FacilitiesSection';
import { LocationSection } from './LocationSection';
import { MissingDetailsSection } from './MissingDetailsSection';
import { MyVisitsSection } from './MyVisitsSection';
import { NoticesSection } from './NoticesSection';
import { RadioSection } from './RadioSection';
import { RunwaysSection } from './RunwaysSection';
import { SourcesSection } from './SourcesSection';
import { VisitingSection } from './VisitingSection';
import { StaleDataBanner } from '../../../components/QueryContent';
import { useAirfield, useGuideSyncQuery } from '../../../state/airfields/guide';
import { addRecentAirfield } from '../../../state/airfields/myAirfields';
import { AirfieldPhoto } from '../../airfieldEditing/AirfieldPhoto';
import { EditingSection } from '../../airfieldEditing/entryRows';
import { AirfieldFlyInsSection } from '../../events/AirfieldFlyInsSection';
import type { ScreenProps } from '../../navigation/types';
import { MovementButtons } from '../../ppr/airfieldButtons';
import { UnavailableAirfieldScreen } from '../UnavailableAirfieldScreen';

/** Each section renders nothing if the guide has no data for it. */
export function AirfieldScreen({ route }: ScreenProps<'Airfield'>): ReactNode {
  const { airfieldId } = route.params;
  const airfield = useAirfield(airfieldId);
  const syncQuery = useGuideSyncQuery();
  useEffect(() => addRecentAirfield(airfieldId), [airfieldId]);

  if (!airfield) return <UnavailableAirfieldScreen />;
  return (
    <AirfieldPageFrame airfield={airfield}>
      <StaleDataBanner query={syncQuery} />
      <MovementButtons airfieldId={airfieldId} />
      <ActionsSection airfield={airfield} />
      <NoticesSection airfield={airfield} />
      <RunwaysSection airfield={airfield} />
      <RadioSection airfield={airfield} />
      <CircuitSection airfield={airfield} />
      <AirfieldPhoto airfield={airfield} />
      <BriefingSection airfield={airfield} />
      <VisitingSection airfield={airfield} />
      <FacilitiesSection airfield={airfield} />
      <AirfieldFlyInsSection airfield={airfield} />
      <ContactSection airfield={airfield} />
      <LocationSection airfield={airfield} />
      <MissingDetailsSection airfield={airfield} />
      <DaylightSection airfield={airfield} />
      <MyVisitsSection airfield={airfield} />
      <EditingSection airfield={airfield} />
      <SourcesSection airfield={airfield} />
    </AirfieldPageFrame>
  );
}
