// A Node module hook. The sources import JSON as bundlers allow, without `with { type: 'json' }`.
export async function resolve(specifier, context, next) {
  const resolved = await next(specifier, context);
  return resolved.url.endsWith('.json') ? { ...resolved, importAttributes: { type: 'json' } } : resolved;
}
