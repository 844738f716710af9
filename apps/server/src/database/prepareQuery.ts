import {
  type Compilable,
  type CompiledQuery,
  type Expression,
  type ShallowDehydrateObject,
  type Simplify,
  sql,
} from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from './connection';

/** An optional parameter that the caller omits has no placeholder, so a query can depend on its presence. */
export type Placeholders<Parameters> = { [Name in keyof Parameters]: Expression<Exclude<Parameters[Name], undefined>> };

type PreparedQuery<Parameters, Row, Variant> = (
  database: Database,
  parameters: Parameters,
  variant?: Variant,
) => Promise<Row[]>;

class Placeholder {
  constructor(readonly name: string) {}
}

const statementNamesBySql = new Map<string, string>();

/**
 * For the most frequent queries: Kysely builds the SQL once, and PostgreSQL parses and plans it once per connection.
 * `variant` is one of a few values that the SQL itself depends on. List the result's columns: a prepared `select *`
 * fails when another instance migrates the table.
 */
export function prepareQuery<Parameters extends object, Row, Variant extends string = never>(
  buildQuery: (database: Database, placeholders: Placeholders<Parameters>, variant?: Variant) => Compilable<Row>,
): PreparedQuery<Parameters, Row, Variant> {
  const queriesByShape = new Map<string, CompiledQuery<Row>>();

  function compileQuery(database: Database, names: string[], variant: Variant | undefined): CompiledQuery<Row> {
    const placeholders: object = Object.fromEntries(names.map((name) => [name, sql.val(new Placeholder(name))]));
    // eslint-disable-next-line @typescript-eslint/consistent-type-assertions -- Object.fromEntries loses the keys' types.
    const query = buildQuery(database, placeholders as Placeholders<Parameters>, variant).compile();
    if (!statementNamesBySql.has(query.sql)) statementNamesBySql.set(query.sql, `query${statementNamesBySql.size}`);
    return query;
  }

  return async (database, parameters, variant) => {
    const values = new Map<string, unknown>(Object.entries(parameters).filter(([, value]) => value !== undefined));
    const shape = [variant, ...values.keys()].join();
    const query = queriesByShape.get(shape) ?? compileQuery(database, [...values.keys()], variant);
    queriesByShape.set(shape, query);
    const boundValues = query.parameters.map((value) =>
      value instanceof Placeholder ? values.get(value.name) : value,
    );
    return (await database.executeQuery<Row>({ ...query, parameters: boundValues })).rows;
  };
}

/** Like `prepareQuery`, but the rows arrive as one JSON value, which pg parses faster. Dates become ISO 8601 strings. */
export function prepareJsonQuery<Parameters extends object, Row, Variant extends string = never>(
  buildQuery: (database: Database, placeholders: Placeholders<Parameters>, variant?: Variant) => Expression<Row>,
): PreparedQuery<Parameters, Simplify<ShallowDehydrateObject<Row>>, Variant> {
  const selectJson = prepareQuery((database, placeholders: Placeholders<Parameters>, variant?: Variant) =>
    database.selectNoFrom(jsonArrayFrom(buildQuery(database, placeholders, variant)).as('rows')),
  );
  return async (database, parameters, variant) => {
    const [result] = await selectJson(database, parameters, variant);
    return result?.rows ?? [];
  };
}

export function getStatementName(sqlText: string): string | undefined {
  return statementNamesBySql.get(sqlText);
}
