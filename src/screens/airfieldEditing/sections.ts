import type { ComponentType } from 'react';

import { FacilityFields } from './fields/FacilityFields';
import { PprFields } from './fields/PprFields';
import { RadioFields } from './fields/RadioFields';
import { RunwayFields } from './fields/RunwayFields';
import { BriefingFields, ContactFields, FeeFields, IdentityFields } from './fields/textSections';
import type { IconName } from '../../components/Icon';
import type { SectionName } from '../../utils/airfieldEditing/airfieldForm';

export const SECTIONS: Record<SectionName, { icon: IconName; Fields: ComponentType }> = {
  runways: { icon: 'road-variant', Fields: RunwayFields },
  radio: { icon: 'radio-handheld', Fields: RadioFields },
  briefing: { icon: 'text-box-outline', Fields: BriefingFields },
  ppr: { icon: 'clipboard-check-outline', Fields: PprFields },
  fees: { icon: 'currency-gbp', Fields: FeeFields },
  facilities: { icon: 'gas-station-outline', Fields: FacilityFields },
  contact: { icon: 'phone-outline', Fields: ContactFields },
  identity: { icon: 'map-marker-outline', Fields: IdentityFields },
};
