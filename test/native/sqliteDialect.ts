// What Android 7 lets a statement say and bind. The engine under the tests is far newer.

const MOST_VARIABLES = 999;

const NEWER_THAN_3_9 = [
  /\bON CONFLICT\b.*\bDO (UPDATE|NOTHING)\b/is,
  /\b(RETURNING|STRICT|MATERIALIZED|GENERATED ALWAYS|TRUE|FALSE|VACUUM INTO)\b/i,
  /\b((RENAME|DROP) COLUMN|NULLS (FIRST|LAST)|DISTINCT FROM|(RIGHT|FULL)( OUTER)? JOIN)\b/i,
  /\b(OVER|FILTER|iif|concat|concat_ws|string_agg|format|unixepoch|json\w*|fts5)\s*\(/i,
  /\bgroup_concat\([^)]*\bORDER BY\b/i,
  /\b(sqlite_schema|pragma_\w+)\b/i,
  /\s\(\w+(, *\w+)+\)\s*(=|<|>|IN\b)/i,
  /->/,
];

/** Throws if Android 7 would, and otherwise gives the values that it would bind. */
export function boundOnAndroid7(sql: string, params: unknown[]) {
  if (params.length > MOST_VARIABLES) throw new Error('too many SQL variables');
  for (const syntax of NEWER_THAN_3_9) {
    const found = syntax.exec(sql);
    if (found) throw new Error(`near "${found[0]}": syntax error`);
  }
  if (/^\s*(BEGIN|COMMIT|ROLLBACK)\S/i.test(sql)) {
    throw new Error(`"${sql}" would run as a query, past Android's own transaction calls`);
  }
  if (/^\s*(INSERT|UPDATE|DELETE)\s/i.test(sql)) return params.map(value => value ?? null);
  return params.map(value => String(value ?? ''));
}
