import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { joinDetails } from '../../utils/format/text';
import { describeRoute } from '../../utils/logbook/flightLabels';
import type { Flight, TrackPoint } from '../../utils/logbook/records';
import { formatCostsCsv } from '../../utils/logbookExport/costsCsv';
import { formatFlightsCsv } from '../../utils/logbookExport/flightsCsv';
import { formatGpx } from '../../utils/logbookExport/gpx';
import { renderLogbookHtml } from '../../utils/logbookExport/printHtml';
import { deductCreditFromFuel } from '../../utils/syndicates/charges';
import type { DateRange } from '../../utils/time/dateRanges';
import { formatDate } from '../../utils/time/plainDates';
import { filterByRange } from '../../utils/totals/periods';
import { useCostItems } from '../costs/costItems';
import { useAirfieldFinder } from '../logbook/airfieldFinder';
import { useRuntime } from '../runtimeContext';
import { useChargedFlights } from '../syndicates/charges';
import { useCountedBroughtForward } from '../totals/totals';

export const EXPORT_FORMATS = ['pdf', 'flights', 'costs'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

interface ExportRequest {
  format: ExportFormat;
  range: DateRange;
  pilotName: string;
}

export function useShareLogbookMutation(): UseMutationResult<void, Error, ExportRequest> {
  const { services } = useRuntime();
  const broughtForward = useCountedBroughtForward();
  const chargedFlights = useChargedFlights();
  const costItems = useCostItems();
  const findAirfield = useAirfieldFinder();
  return useMutation({
    mutationFn: ({ format, range, pilotName }) => {
      const flights = chargedFlights.map(deductCreditFromFuel).reverse();
      const period = `${range.startDate}-to-${range.endDate}`;
      if (format === 'pdf') {
        const html = renderLogbookHtml({ pilotName, flights, broughtForward, range });
        return services.files.sharePdf({ name: `logbook-${period}.pdf`, html });
      }
      const text =
        format === 'flights'
          ? formatFlightsCsv(filterByRange(flights, range))
          : formatCostsCsv(filterByRange(costItems, range), findAirfield);
      return services.files.shareTextFile({
        name: `${format}-${period}.csv`,
        mimeType: 'text/csv',
        text,
      });
    },
  });
}

export function useShareTrackMutation(): UseMutationResult<
  void,
  Error,
  { flight: Flight; track: TrackPoint[] }
> {
  const { files } = useRuntime().services;
  const findAirfield = useAirfieldFinder();
  return useMutation({
    mutationFn: ({ flight, track }) => {
      const title = joinDetails(describeRoute(flight, findAirfield), formatDate(flight.date));
      const nameParts = `${flight.date} ${flight.departure} ${flight.arrival}`.match(/\w+/g) ?? [];
      return files.shareTextFile({
        name: `${nameParts.join('-')}.gpx`,
        mimeType: 'application/gpx+xml',
        text: formatGpx(title, track),
      });
    },
  });
}
