export function CostsView(): null {
  return null;
}
