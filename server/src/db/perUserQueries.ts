import { sql, type SQL } from 'drizzle-orm';
import { mapValues, pick } from 'es-toolkit';
import type { Database } from './connection.js';
import { definePreparedQuery } from './preparedQueries.js';

interface ParameterValues {
  date: string;
  timestamptz: Date;
  'uuid[]': string[];
}

type ParameterTypes = Record<string, keyof ParameterValues>;

type Input<Types extends ParameterTypes> = { userId: string } & {
  [Key in keyof Types]: ParameterValues[Types[Key]];
};

type Output<Fields extends Record<string, SQL>> = { [Key in keyof Fields]: Fields[Key]['_']['type'] };

/**
 * One statement that evaluates the same fields for many users, each with parameters of their own.
 * The query takes one input per user, and returns each input with its fields added.
 */
export function definePerUserQuery<const Types extends ParameterTypes, Fields extends Record<string, SQL>>(
  name: string,
  parameterTypes: Types,
  buildFields: (parameters: Record<keyof Types | 'userId', SQL>) => Fields,
) {
  const types = { ...parameterTypes, userId: 'uuid' };
  const parameters = mapValues(types, (_type, key) => sql`inputs.${sql.identifier(String(key))}`);
  const definitions = Object.entries(types).map(
    ([key, type]) => sql`${sql.identifier(key)} ${sql.raw(type)}`,
  );
  const runQuery = definePreparedQuery(name, (db) =>
    db
      .select({
        userId: sql<string>`${parameters.userId}`,
        ...(buildFields(parameters) as Record<string, SQL>),
      })
      .from(
        sql`json_to_recordset(${sql.placeholder('inputs')}) as inputs(${sql.join(definitions, sql`, `)})`,
      ),
  );

  return async <T extends Input<Types>>(db: Database, inputs: T[]) => {
    const parameterRows = inputs.map((input) => pick(input, Object.keys(types)));
    const rows = await runQuery(db, { inputs: JSON.stringify(parameterRows) });
    const rowsByUserId = new Map(rows.map((row) => [row.userId, row]));
    return inputs.map((input) => Object.assign(rowsByUserId.get(input.userId) as Output<Fields>, input));
  };
}
