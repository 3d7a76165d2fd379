interface CatalogueSections {
  /** The wording of each API error code that the module owns. */
  errors: Record<string, string>;
  /** By record type: `actions`, `fields` and enum `values` of its audit events. */
  audit: Record<string, object>;
}

/** Each module's wording stays under its own key. Their `errors` and `audit` sections are merged. */
export function composeCatalogue<
  Shared extends CatalogueSections,
  Modules extends Record<string, object & Partial<CatalogueSections>>,
>(shared: Shared, modules: Modules) {
  const parts = [shared, ...Object.values(modules)];
  const errors: Shared['errors'] = Object.assign({}, ...parts.map((part) => part.errors));
  const audit: Shared['audit'] = Object.assign({}, ...parts.map((part) => part.audit));
  return { ...shared, ...modules, errors, audit };
}
