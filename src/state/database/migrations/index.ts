import { LOGBOOK_MIGRATION } from './001Logbook';

/** SQLite's user_version counts the applied migrations. Append; never edit a released one. */
export const MIGRATIONS: string[][] = [LOGBOOK_MIGRATION];
