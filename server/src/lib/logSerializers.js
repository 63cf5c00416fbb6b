import pg from "pg";

// Logs hold no UID, PIN, amount or token. A URL can hold a UID or a balance link token, and an
// error message can quote a submitted value, so neither is logged.

function serializeRequest(request) {
  return { method: request.method, route: request.routeOptions?.url };
}

function serializeError(error) {
  const stackLines = error.stack?.replace(error.message, "").split("\n");
  const stackFrames = stackLines?.filter((line) => /^\s+at /.test(line));
  const fields = { type: error.constructor.name, code: error.code, stack: stackFrames?.join("\n") };
  if (!(error instanceof pg.DatabaseError)) return fields;
  return { ...fields, table: error.table, constraint: error.constraint, routine: error.routine };
}

export const logSerializers = { req: serializeRequest, err: serializeError };
