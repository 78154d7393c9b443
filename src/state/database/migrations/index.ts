import { LOGBOOK_MIGRATION } from './001Logbook';
import { RECORDING_MIGRATION } from './002Recording';

/** SQLite's user_version counts the applied migrations. Append; never edit a released one. */
export const MIGRATIONS: string[][] = [LOGBOOK_MIGRATION, RECORDING_MIGRATION];
