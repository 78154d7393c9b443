import { FlightReviewScreen } from './FlightReviewScreen';
import { FlyScreen } from './FlyScreen';
import type { Routes } from '../navigation/types';

export type FlightLoggerParamList = { Fly: undefined; FlightReview: undefined };

export const flightLoggerRoutes: Routes<FlightLoggerParamList> = {
  Fly: { component: FlyScreen, presentation: 'page' },
  FlightReview: { component: FlightReviewScreen, presentation: 'modal' },
};
