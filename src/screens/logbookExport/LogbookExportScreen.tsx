export function LogbookExportScreen(): null {
  return null;
}
