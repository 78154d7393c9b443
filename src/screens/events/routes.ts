import { EventFormScreen } from './EventFormScreen';
import { EventScreen } from './EventScreen';
import { EventsScreen } from './EventsScreen';
import type { Routes } from '../navigation/types';

export type EventsParamList = {
  Events: undefined;
  Event: { eventId: string };
  EventForm: { date?: string } | undefined;
};

export const eventsRoutes: Routes<EventsParamList> = {
  Events: { component: EventsScreen, presentation: 'page' },
  Event: { component: EventScreen, presentation: 'page' },
  EventForm: { component: EventFormScreen, presentation: 'modal' },
};
