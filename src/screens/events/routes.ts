import type { Routes } from '../navigation/types';

export type EventsParamList = Record<never, never>;

export const eventsRoutes: Routes<EventsParamList> = {};
