import { readFileSync } from 'node:fs';
import { getOperation } from './rollback-server.ts';
import { listUnusualValues, TIMESTAMPS, WRONG_TYPE_VALUES } from './unusual-values.ts';

const document = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));

const OVERSIZED_ARRAY_LENGTH = 1001;

/** The alternatives of `schema`, with references resolved. */
function listAlternatives(schema) {
  if (schema.$ref) {
    return listAlternatives(document.components.schemas[schema.$ref.split('/').at(-1)]);
  }
  return (schema.allOf ?? schema.anyOf ?? schema.oneOf)?.flatMap(listAlternatives) ?? [schema];
}

/** The JSON schema of `{ params, query, body }`. */
function getRequestSchema(operationId) {
  const { path, method } = getOperation(operationId);
  const { parameters = [], requestBody } = document.paths[path][method];
  const buildObjectSchema = (location) => ({
    properties: Object.fromEntries(
      parameters.filter((item) => item.in === location).map(({ name, schema }) => [name, schema]),
    ),
  });
  const body = requestBody ? Object.values(requestBody.content)[0].schema : {};
  return { params: buildObjectSchema('path'), query: buildObjectSchema('query'), body };
}

function listArrayValues(array, { maxItems = OVERSIZED_ARRAY_LENGTH }) {
  const lengths = array?.length > 0 ? [2, maxItems, maxItems + 1] : [];
  return [[], ...lengths.map((length) => Array(length).fill(array[0]))];
}

/** Every `{ path, value }` for the field at `path` and the fields inside it, optional ones too. */
function listFieldMutations(schema, validValue, path, getValues) {
  return listAlternatives(schema).flatMap((alternative) => {
    const { properties = {}, items } = alternative;
    const children = items ? [[0, items]] : Object.entries(properties);
    const values = items ? listArrayValues(validValue, alternative) : getValues(alternative, path);
    return [
      ...values.map((value) => ({ path, value })),
      ...children.flatMap(([key, child]) => [
        ...getValues(null, path).map((value) => ({ path: [...path, key], value })),
        ...listFieldMutations(child, validValue?.[key], [...path, key], getValues),
      ]),
    ];
  });
}

function getValueAtPath(request, path) {
  return path.reduce((value, key) => value?.[key], request);
}

/** The ids of the users, sites and records of `fixture`. */
function listIds({ siteId, otherSiteId, users, records, leaveType, template }) {
  const rows = [...Object.values(users), ...Object.values(records), leaveType, template];
  return [siteId, otherSiteId, users.owner.uploadId, ...rows.map((row) => row.id)];
}

/**
 * Single-field changes to `request`. An id becomes its counterpart in `foreignRequest`, which names
 * another organization's records, or the id of an unrelated record of either organization.
 */
export function listMutations(operationId, { request, foreignRequest, fixtures, faker }) {
  const { siteId: foreignSiteId, users: foreignUsers } = fixtures.foreign;
  const { otherSiteId, users, records } = fixtures.own;

  function getValues(schema, path) {
    if (schema === null) return faker.helpers.arrayElements(WRONG_TYPE_VALUES, 2);
    const ids = [
      getValueAtPath(foreignRequest, path),
      foreignSiteId,
      foreignUsers.owner.id,
      foreignUsers.owner.uploadId,
      otherSiteId,
      records.disabledSite.id,
      users.otherSite.id,
      users.disabled.id,
      users.owner.id,
      ...faker.helpers.arrayElements([...listIds(fixtures.own), ...listIds(fixtures.foreign)], 4),
    ];
    return listUnusualValues(schema, ids, faker);
  }

  const fieldMutations = Object.entries(getRequestSchema(operationId)).flatMap(([part, schema]) =>
    listFieldMutations(schema, request[part], [part], getValues),
  );
  fieldMutations.push({ path: ['query', 'unknown'], value: 'a\0b' });
  if (getOperation(operationId).method === 'get') return fieldMutations;
  return [
    ...fieldMutations,
    ...TIMESTAMPS.map((value) => ({ path: ['headers', 'Sent-At'], value })),
    ...['', 'é'.repeat(200)].map((value) => ({ path: ['headers', 'Idempotency-Key'], value })),
  ];
}

/** A copy of `target` with `value` at `path`. */
export function applyMutation(target, { path, value }) {
  if (path.length === 0) return value;
  const [key, ...remainingPath] = path;
  const container = target instanceof Object ? target : undefined;
  const copy = typeof key === 'number' ? Object.values(container ?? []) : { ...container };
  copy[key] = applyMutation(container?.[key], { path: remainingPath, value });
  return copy;
}
