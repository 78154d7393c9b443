import { type AccountParamList, accountRoutes } from '../account/routes';
import { type AirfieldsParamList, airfieldsRoutes } from '../airfields/routes';
import { type AlertsParamList, alertsRoutes } from '../alerts/routes';
import { type CostsParamList, costsRoutes } from '../costs/routes';
import { type FlightLoggerParamList, flightLoggerRoutes } from '../flightLogger/routes';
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
import { type WeatherParamList, weatherRoutes } from '../weather/routes';

export type AreaParamList = AccountParamList &
  AirfieldsParamList &
  AlertsParamList &
  CostsParamList &
  FlightLoggerParamList &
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
  WeatherParamList;

export const AREA_ROUTES = {
  ...accountRoutes,
  ...airfieldsRoutes,
  ...alertsRoutes,
  ...costsRoutes,
  ...flightLoggerRoutes,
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
  ...weatherRoutes,
};
