import { openPool } from '../../../platform/database.ts';
import { createLog } from '../../../platform/log.ts';
import { importComplaints } from './import.ts';

export default function importOnOwnConnection({
  databaseUrl,
  path,
}: {
  databaseUrl: string;
  path: string;
}): Promise<number> {
  const pool = openPool(databaseUrl, createLog('error'));
  return importComplaints(pool, path).finally(() => pool.end());
}
