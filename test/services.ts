import initSqlJs from 'sql.js';

import { createTestFiles } from './files';
import { createTestLocation } from './location';
import { SERVER_URL } from './server/inMemoryServer';
import { createRecordingNotifications } from '../dev/services/notifications';
import type { SqlConnection } from '../src/state/database/database';

export async function openTestConnection(): Promise<SqlConnection> {
  const database = new (await initSqlJs()).Database();
  return {
    execAsync: async (sql) => void database.exec(sql),
    runAsync: async (sql, parameters) => database.run(sql, parameters),
    async getAllAsync(sql, parameters) {
      const statement = database.prepare(sql, parameters);
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      statement.free();
      return rows;
    },
  };
}

/** The services of one phone. A second runtime on the same services models a restart. */
export function createTestServices() {
  const connection = openTestConnection();
  const secrets = new Map<string, string>();
  return {
    serverUrl: SERVER_URL,
    openConnection: () => connection,
    secureStorage: {
      getItem: async (key: string) => secrets.get(key) ?? null,
      setItem: async (key: string, value: string) => void secrets.set(key, value),
      removeItem: async (key: string) => void secrets.delete(key),
    },
    location: createTestLocation(),
    notifications: createRecordingNotifications(),
    files: createTestFiles(),
  };
}
