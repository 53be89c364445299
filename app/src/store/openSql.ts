import { openDatabaseAsync } from 'expo-sqlite';
import type { Sql } from './sql';

export const openSql = (name: string): Promise<Sql> => openDatabaseAsync(`${name}.db`);
