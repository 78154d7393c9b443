export const logbookExport = {};
