export function RecencyView(): null {
  return null;
}
