import {
  CamelCasePlugin,
  type IdentifierNode,
  type KyselyConfig,
  type PluginTransformQueryArgs,
  type PluginTransformResultArgs,
  type PostgresCursor,
  PostgresDialect,
  type PostgresPoolClient,
  PostgresQueryCompiler,
  type PostgresQueryResult,
  type QueryCompiler,
  type QueryResult,
  type RootOperationNode,
  type UnknownRow,
} from 'kysely';
import type pg from 'pg';
import { getStatementName } from './prepareQuery';

/** Queries and rows use camelCase names, and the database uses snake_case. */
export function createKyselyConfig(pool: pg.Pool): KyselyConfig {
  const dialect = new SnakeCaseDialect({
    pool: { connect: async () => addStatementNames(await pool.connect()), end: () => pool.end() },
  });
  return { dialect, plugins: [new CamelCaseRowsPlugin()] };
}

/** Returns `rows` as the argument of `json_populate_recordset`, which matches keys to the database's column names. */
export function encodeRows(rows: object[]): string {
  return JSON.stringify(
    rows.map((row) => Object.fromEntries(Object.entries(row).map(([key, value]) => [convertToSnakeCase(key), value]))),
  );
}

function convertToSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, '_$&').toLowerCase();
}

class SnakeCaseDialect extends PostgresDialect {
  override createQueryCompiler(): QueryCompiler {
    return new SnakeCaseCompiler();
  }
}

class SnakeCaseCompiler extends PostgresQueryCompiler {
  protected override compileUnwrappedIdentifier(node: IdentifierNode): void {
    super.compileUnwrappedIdentifier({ ...node, name: convertToSnakeCase(node.name) });
  }
}

class CamelCaseRowsPlugin extends CamelCasePlugin {
  /** The base class would copy the tree of every query, which costs more than compiling it. */
  override transformQuery({ node }: PluginTransformQueryArgs): RootOperationNode {
    return node;
  }

  /** Empties pg's array of rows, which stays reachable until a major garbage collection and adds 100 MB to an export. */
  override transformResult({ result, queryId }: PluginTransformResultArgs): Promise<QueryResult<UnknownRow>> {
    return super.transformResult({ result: { ...result, rows: result.rows.splice(0) }, queryId });
  }
}

/** pg prepares a statement that has a name, once on each connection. */
function addStatementNames(client: pg.PoolClient): PostgresPoolClient {
  function runQuery<Row>(text: string, values: readonly unknown[]): Promise<PostgresQueryResult<Row>>;
  function runQuery<Row>(cursor: PostgresCursor<Row>): PostgresCursor<Row>;
  function runQuery(text: string | PostgresCursor<unknown>, values: readonly unknown[] = []): unknown {
    if (typeof text !== 'string') throw new Error('The dialect is configured without cursors');
    const name = getStatementName(text);
    return name ? client.query({ name, text }, [...values]) : client.query(text, [...values]);
  }
  return { query: runQuery, release: (shouldDestroy) => client.release(shouldDestroy) };
}
