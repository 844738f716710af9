import pg from 'pg';

const UNIQUE_VIOLATION = '23505';
// Connection exception, read-only server (after a failover), deadlock, insufficient resources, operator intervention.
const UNAVAILABLE_SQLSTATE = /^(08|25006|40P01|53|57)/;
const SOCKET_ERROR_CODE = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|ENETUNREACH)$/;
// pg gives these errors no code.
const DRIVER_ERROR_MESSAGE = /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered)/;

export function isUniqueViolation(error: unknown, constraintName: string): boolean {
  return error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION && error.constraint === constraintName;
}

export function isDatabaseUnavailable(error: unknown): boolean {
  // A FATAL error refuses or ends the connection.
  if (error instanceof pg.DatabaseError)
    return error.severity === 'FATAL' || UNAVAILABLE_SQLSTATE.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  return DRIVER_ERROR_MESSAGE.test(error.message) || ('code' in error && SOCKET_ERROR_CODE.test(String(error.code)));
}
