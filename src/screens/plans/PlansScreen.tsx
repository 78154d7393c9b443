export function PlansScreen(): null {
  return null;
}
