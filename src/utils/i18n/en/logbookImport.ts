export const logbookImport = {};
