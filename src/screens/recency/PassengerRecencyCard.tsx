export function PassengerRecencyCard(): null {
  return null;
}
