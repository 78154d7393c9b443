export function TotalsCard(): null {
  return null;
}
