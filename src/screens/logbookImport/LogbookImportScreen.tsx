export function LogbookImportScreen(): null {
  return null;
}
