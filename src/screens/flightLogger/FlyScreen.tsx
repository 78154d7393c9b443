export function FlyScreen(): null {
  return null;
}
