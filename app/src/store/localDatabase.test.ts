import { addColumns } from '@nozbe/watermelondb/Schema/migrations';
import { z } from 'zod';
import { openNodeSql } from '../../../test/support/nodeSql';
import { garageDatabase } from './garage/schema';
import { LocalDatabase } from './localDatabase';

const note = z.object({ text: z.string(), pinned: z.boolean(), weight: z.number().nullable() });
const first = { name: 'notes', version: 1, migrations: [], tables: { notes: note } };
const second = { ...first, version: 2, tables: { notes: note.extend({ colour: z.string() }) } };
const stored = { id: 'a', text: `"ზეთი" 'x' ? 007`, pinned: true, weight: 39.92 };

async function diskWithNote() {
  const sql = openNodeSql();
  const db = await LocalDatabase.open(sql, first);
  await db.write((batch) => batch.put('notes', stored));
  return { sql, db };
}

test('a migration keeps what was stored', async () => {
  const { sql } = await diskWithNote();
  const migrations = [
    { toVersion: 2, steps: [addColumns({ table: 'notes', columns: [{ name: 'colour', type: 'string' }] })] },
  ];
  const db = await LocalDatabase.open(sql, { ...second, migrations });
  expect(await db.all('notes')).toMatchObject([{ ...stored, colour: '' }]);
});

test('a missing migration is refused and wipes nothing', async () => {
  const { sql } = await diskWithNote();
  await expect(LocalDatabase.open(sql, second)).rejects.toThrow('No migration leads from version 1 to 2');
  expect(await (await LocalDatabase.open(sql, first)).all('notes')).toMatchObject([stored]);
});

test('a write that the disk refuses changes nothing, in memory either', async () => {
  const { sql, db } = await diskWithNote();
  await sql.execAsync('pragma query_only = on');
  await expect(db.write((batch) => batch.put('notes', { ...stored, text: 'Lost' }))).rejects.toThrow('readonly');
  expect(await db.all('notes')).toMatchObject([stored]);
});

test("the garage's columns change only together with its version", () => {
  const columns = Object.values(garageDatabase.tables).flatMap(({ shape }) => Object.keys(shape));
  expect({ version: garageDatabase.version, columns: columns.length }).toEqual({ version: 1, columns: 129 });
});
