export function AirfieldMapScreen(): null {
  return null;
}
