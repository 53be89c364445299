import { sql, type RawBuilder } from 'kysely';
import { isSameModel, makeKeyOf, modelKeyOf } from '@garage/core/assistant/carNames';
import type { Complaint, KnownComplaints } from '@garage/core/assistant/complaints';
import { vehicleName, type Vehicle } from '@garage/core/garage/tables';
import type { Database } from '../../../platform/database.ts';

type Car = Pick<Vehicle, 'make' | 'model' | 'year' | 'fuelType'>;
type Condition = RawBuilder<boolean>;

const SHOWN = 5;

// Words that say nothing about a fault, beyond the stop words that PostgreSQL knows.
const FILLER = `car vehicle problem issue drive feel seem make get go come happen notice hear think like also really
  sometimes always often still since lately recently today yesterday day week month time lot bit little strange weird
  something help please`;

const AMERICAN_WORDS = new Map(
  Object.entries({
    windscreen: 'windshield',
    tyre: 'tire',
    tyres: 'tires',
    bonnet: 'hood',
    gearbox: 'transmission',
    petrol: 'gas',
  }),
);

const inAmericanWords = (text: string): string =>
  text.replace(/[a-z]+/gi, (word) => AMERICAN_WORDS.get(word.toLowerCase()) ?? word);

export async function complaintsAbout(db: Database, car: Car, symptom: string): Promise<KnownComplaints> {
  const isOfCar = await conditionFor(db, car);
  const counted = await db
    .selectFrom('complaints')
    .select(sql<number>`count(distinct odi_number)`.as('total'))
    .select(sql<boolean>`coalesce(bool_or(is_sample), false)`.as('areSamples'))
    .where(isOfCar)
    .executeTakeFirstOrThrow();
  return {
    ...counted,
    topComponents: await mostReported(db, isOfCar),
    matches: await closestTo(db, isOfCar, inAmericanWords(symptom), `${FILLER} ${vehicleName(car)}`),
  };
}

async function conditionFor(db: Database, { make, model, year, fuelType }: Car): Promise<Condition> {
  const makeKey = makeKeyOf(make);
  // The garage has a Camry whose fuel is hybrid. NHTSA files it under either name.
  const names = fuelType === 'hybrid' ? [model, `${model} Hybrid`] : [model];
  const wanted = names.map((name) => modelKeyOf(makeKey, name));
  const isOfMakeAndYear = sql<boolean>`make_key = ${makeKey} and year = ${year}`;
  const models = await db.selectFrom('complaints').select('modelKey').distinct().where(isOfMakeAndYear).execute();
  const keys = models
    .map(({ modelKey }) => modelKey)
    .filter((key) => wanted.some((own) => isSameModel(makeKey, key, own)));
  return sql`${isOfMakeAndYear} and model_key = any(${keys})`;
}

async function mostReported(db: Database, isOfCar: Condition): Promise<KnownComplaints['topComponents']> {
  const { rows } = await sql<{ name: string; count: number }>`
    select name, count(distinct odi_number) from complaints, unnest(components) as name
    where ${isOfCar} and name <> 'UNKNOWN OR OTHER'
    group by name order by count desc, name limit ${SHOWN}`.execute(db);
  return rows;
}

/**
 * People describe a symptom in sentences, so a complaint need not hold every word: two will do, or one if the symptom
 * has a single word. A word weighs more the fewer of this car's complaints hold it, and `ts_rank` favours those that
 * repeat the words and have them close together. Length counts against one only mildly: two words tell little.
 */
async function closestTo(db: Database, isOfCar: Condition, symptom: string, ignored: string): Promise<Complaint[]> {
  const { rows } = await sql<Complaint>`
    with reports as materialized (
      select distinct on (odi_number) odi_number, components, summary, words from complaints where ${isOfCar}
    ), terms as materialized (
      select array_to_tsvector(array[lexeme])::text::tsquery as term
      from unnest(ts_delete(to_tsvector('english', ${symptom}), tsvector_to_array(to_tsvector('english', ${ignored}))))
      where lexeme ~ '^[ -~]+$' and lexeme ~ '[a-z]'
    ), queries as materialized (
      select string_agg(term::text, ' & ')::tsquery as every, string_agg(term::text, ' | ')::tsquery as either from terms
    ), hits as (
      select odi_number,
        ts_rank(words, term) * ln(1 + (select count(*) from reports)::float / count(*) over (partition by term)) as weight
      from reports join terms on words @@ term
    ), candidates as (
      select odi_number, sum(weight) as weight from hits
      group by odi_number having count(*) >= least(2, (select count(*) from terms))
    ), closest as (
      select odi_number, components, summary, weight * (1 + ts_rank(words, every)) / ln(40 + length(words)) as score
      from candidates join reports using (odi_number), queries
      order by score desc, odi_number desc limit ${SHOWN}
    )
    select odi_number, components, summary,
      ts_headline('english', summary, either, 'StartSel="", StopSel="", MaxFragments=1, MaxWords=40') as excerpt
    from closest, queries order by score desc, odi_number desc`.execute(db);
  return rows;
}
