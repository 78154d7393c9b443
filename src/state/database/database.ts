import { MIGRATIONS } from './migrations';
import { createTaskQueue } from '../../utils/taskQueue';

type SqlValue = string | number | null;

/** The part of expo-sqlite's SQLiteDatabase that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
}

export interface Transaction {
  runStatement(sql: string, parameters?: SqlValue[]): Promise<unknown>;
  selectRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** `callback` runs after the commit and before the next transaction; never after a rollback. */
  onCommit(callback: () => void): void;
}

/** Queues every use of the one connection, so that no caller joins another's transaction. */
export class Database {
  private readonly enqueueTask = createTaskQueue();

  constructor(private readonly connection: SqlConnection) {}

  selectRows<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    return this.enqueueTask(() => this.connection.getAllAsync<Row>(sql, parameters));
  }

  /** `task` must use only its `transaction`: a nested call on the Database would deadlock. */
  runTransaction<Result>(task: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    return this.enqueueTask(async () => {
      const commitCallbacks: (() => void)[] = [];
      let result: Result;
      await this.connection.execAsync('BEGIN IMMEDIATE');
      try {
        result = await task({
          runStatement: (sql, parameters = []) => this.connection.runAsync(sql, parameters),
          selectRows: (sql, parameters = []) => this.connection.getAllAsync(sql, parameters),
          onCommit: (callback) => commitCallbacks.push(callback),
        });
        await this.connection.execAsync('COMMIT');
      } catch (error) {
        // SQLite has already rolled back after some errors, such as a full disk.
        await this.connection.execAsync('ROLLBACK').catch(() => undefined);
        throw error;
      }
      commitCallbacks.forEach((callback) => callback());
      return result;
    });
  }
}

export async function openDatabase(connection: SqlConnection): Promise<Database> {
  const database = new Database(connection);
  await database.runTransaction(async (transaction) => {
    const [row] = await transaction.selectRows<{ user_version: number }>('PRAGMA user_version');
    const pendingStatements = MIGRATIONS.slice(row?.user_version).flat();
    if (pendingStatements.length === 0) return;
    for (const statement of pendingStatements) await transaction.runStatement(statement);
    await transaction.runStatement(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
  return database;
}
