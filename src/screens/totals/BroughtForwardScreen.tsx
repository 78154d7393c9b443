export function BroughtForwardScreen(): null {
  return null;
}
