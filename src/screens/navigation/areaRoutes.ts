import { type AccountParamList, accountRoutes } from '../account/routes';
import { type AirfieldEditingParamList, airfieldEditingRoutes } from '../airfieldEditing/routes';
import { type AirfieldsParamList, airfieldsRoutes } from '../airfields/routes';
import { type AlertsParamList, alertsRoutes } from '../alerts/routes';
import { type ContributionsParamList, contributionsRoutes } from '../contributions/routes';
import { type CostsParamList, costsRoutes } from '../costs/routes';
import { type EventsParamList, eventsRoutes } from '../events/routes';
import { type FlightLoggerParamList, flightLoggerRoutes } from '../flightLogger/routes';
import { type FlyOutsParamList, flyOutsRoutes } from '../flyOuts/routes';
import { type InboundParamList, inboundRoutes } from '../inbound/routes';
import { type LogbookParamList, logbookRoutes } from '../logbook/routes';
import { type LogbookExportParamList, logbookExportRoutes } from '../logbookExport/routes';
import { type LogbookImportParamList, logbookImportRoutes } from '../logbookImport/routes';
import { type NearbyParamList, nearbyRoutes } from '../nearby/routes';
import { type OperatorParamList, operatorRoutes } from '../operator/routes';
import { type PlansParamList, plansRoutes } from '../plans/routes';
import { type PprParamList, pprRoutes } from '../ppr/routes';
import { type RecencyParamList, recencyRoutes } from '../recency/routes';
import { type SyndicatesParamList, syndicatesRoutes } from '../syndicates/routes';
import { type TotalsParamList, totalsRoutes } from '../totals/routes';
import { type TrafficParamList, trafficRoutes } from '../traffic/routes';
import { type WeatherParamList, weatherRoutes } from '../weather/routes';

export type AreaParamList = AccountParamList &
  AirfieldEditingParamList &
  AirfieldsParamList &
  AlertsParamList &
  ContributionsParamList &
  CostsParamList &
  EventsParamList &
  FlightLoggerParamList &
  FlyOutsParamList &
  InboundParamList &
  LogbookParamList &
  LogbookExportParamList &
  LogbookImportParamList &
  NearbyParamList &
  OperatorParamList &
  PlansParamList &
  PprParamList &
  RecencyParamList &
  SyndicatesParamList &
  TotalsParamList &
  TrafficParamList &
  WeatherParamList;

export const AREA_ROUTES = {
  ...accountRoutes,
  ...airfieldEditingRoutes,
  ...airfieldsRoutes,
  ...alertsRoutes,
  ...contributionsRoutes,
  ...costsRoutes,
  ...eventsRoutes,
  ...flightLoggerRoutes,
  ...flyOutsRoutes,
  ...inboundRoutes,
  ...logbookRoutes,
  ...logbookExportRoutes,
  ...logbookImportRoutes,
  ...nearbyRoutes,
  ...operatorRoutes,
  ...plansRoutes,
  ...pprRoutes,
  ...recencyRoutes,
  ...syndicatesRoutes,
  ...totalsRoutes,
  ...trafficRoutes,
  ...weatherRoutes,
};
