import {sql, type Kysely} from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  // Imported here, so that only the first start ever loads the table.
  const {default: zipcodes} = await import('zipcodes');
  // Military post offices are listed at 0°, 0°.
  const placed = Object.values(zipcodes.codes).filter(
    code => code.country === 'US' && code.latitude && code.longitude,
  );
  await sql`
    insert into postal_codes (code, place, lat, lng)
    select * from json_to_recordset(${JSON.stringify(placed)})
      as (zip text, city text, latitude float8, longitude float8)
  `.execute(db);
}
