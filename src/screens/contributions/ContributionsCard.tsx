export function ContributionsCard(): null {
  return null;
}
