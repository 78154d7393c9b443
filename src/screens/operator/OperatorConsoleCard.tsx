export function OperatorConsoleCard(): null {
  return null;
}
