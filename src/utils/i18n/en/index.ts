import { account } from './account';
import { aircraft } from './aircraft';
import { airfieldEditing } from './airfieldEditing';
import { airfields } from './airfields';
import { alerts } from './alerts';
import { common } from './common';
import { contributions } from './contributions';
import { costs } from './costs';
import { events } from './events';
import { flightForm } from './flightForm';
import { flightLogger } from './flightLogger';
import { flyOuts } from './flyOuts';
import { inbound } from './inbound';
import { invites } from './invites';
import { logbook } from './logbook';
import { logbookExport } from './logbookExport';
import { logbookImport } from './logbookImport';
import { nearby } from './nearby';
import { operator } from './operator';
import { plans } from './plans';
import { positions } from './positions';
import { ppr } from './ppr';
import { recency } from './recency';
import { settings } from './settings';
import { sync } from './sync';
import { syndicates } from './syndicates';
import { totals } from './totals';
import { traffic } from './traffic';
import { weather } from './weather';

export const en = {
  account,
  aircraft,
  airfieldEditing,
  airfields,
  alerts,
  common,
  contributions,
  costs,
  events,
  flightForm,
  flightLogger,
  flyOuts,
  inbound,
  invites,
  logbook,
  logbookExport,
  logbookImport,
  nearby,
  operator,
  plans,
  positions,
  ppr,
  recency,
  settings,
  sync,
  syndicates,
  totals,
  traffic,
  weather,
};
