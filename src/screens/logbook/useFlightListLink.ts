import { useNavigation } from '@react-navigation/native';

import type { Flight } from '../../utils/logbook/records';

/** Returns a function that opens the list of the flights behind a figure. */
export function useFlightListLink(): (title: string, flights: Flight[]) => void {
  const navigation = useNavigation();
  return (title, flights) =>
    navigation.navigate('FlightSearch', { title, flightIds: flights.map((flight) => flight.id) });
}
