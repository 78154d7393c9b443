export function TotalsView(): null {
  return null;
}
