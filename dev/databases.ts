import pg from 'pg';

export const databaseNameIn = (url: string): string => decodeURIComponent(new URL(url).pathname.slice(1));

export const withDatabaseName = (url: string, name: string): string =>
  Object.assign(new URL(url), { pathname: `/${name}` }).href;

export async function withConnection<Result>(
  url: string,
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 15_000 });
  await client.connect();
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

/** For creating and dropping databases on the server that `url` points to. */
export const onServerOf = <Result>(url: string, work: (client: pg.Client) => Promise<Result>): Promise<Result> =>
  withConnection(withDatabaseName(url, 'postgres'), work);

const UNKNOWN_DATABASE = '3D000';

export async function createDatabaseIfMissing(url: string): Promise<void> {
  try {
    await withConnection(url, (client) => client.query('select 1'));
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === UNKNOWN_DATABASE)) throw error;
    await onServerOf(url, (client) => client.query(`create database ${pg.escapeIdentifier(databaseNameIn(url))}`));
  }
}
