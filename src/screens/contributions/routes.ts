import { AircraftTypeFormScreen } from './AircraftTypeFormScreen';
import { ContributionScreen } from './ContributionScreen';
import { MyContributionsScreen } from './MyContributionsScreen';
import { NewAirfieldFormScreen } from './NewAirfieldFormScreen';
import { OperatorClaimFormScreen } from './OperatorClaimFormScreen';
import { PublicationFormScreen } from './PublicationFormScreen';
import { ReviewQueueScreen } from './review/ReviewQueueScreen';
import { ReviewScreen } from './review/ReviewScreen';
import type { AircraftType } from '../../utils/contributions/types';
import type { Routes } from '../navigation/types';

export type ContributionsParamList = {
  MyContributions: undefined;
  Contribution: { contributionId: string };
  NewAirfieldForm: { name?: string } | undefined;
  AircraftTypeForm: AircraftType | undefined;
  OperatorClaimForm: { airfieldId: string } | undefined;
  PublicationForm: { airfieldId: string };
  ReviewQueue: undefined;
  Review: { contributionId: string };
};

export const contributionsRoutes: Routes<ContributionsParamList> = {
  MyContributions: { component: MyContributionsScreen, presentation: 'page' },
  Contribution: { component: ContributionScreen, presentation: 'page' },
  NewAirfieldForm: { component: NewAirfieldFormScreen, presentation: 'modal' },
  AircraftTypeForm: { component: AircraftTypeFormScreen, presentation: 'modal' },
  OperatorClaimForm: { component: OperatorClaimFormScreen, presentation: 'modal' },
  PublicationForm: { component: PublicationFormScreen, presentation: 'modal' },
  ReviewQueue: { component: ReviewQueueScreen, presentation: 'page' },
  Review: { component: ReviewScreen, presentation: 'fullScreen' },
};
