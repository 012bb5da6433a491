import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import Ajv from 'ajv/dist/2020.js';
import addFormats from 'ajv-formats';
import { parse as parseYaml } from 'yaml';

const document = parseYaml(readFileSync(new URL('../../../docs/openapi.yaml', import.meta.url), 'utf8'));
const ajv = addFormats(new Ajv({ allErrors: true, allowUnionTypes: true }));

/** Inlines each $ref, and makes object schemas refuse undocumented fields. A base in `allOf` must stay open. */
function resolveNode(node, isBaseSchema = false) {
  if (Array.isArray(node)) return node.map((item) => resolveNode(item, isBaseSchema));
  if (node === null || typeof node !== 'object') return node;
  if (node.$ref) {
    const [section, name] = node.$ref.split('/').slice(-2);
    assert.ok(document.components[section][name], `${node.$ref} is not defined`);
    return resolveNode(document.components[section][name], isBaseSchema);
  }
  const entries = Object.entries(node).map(([key, value]) => [key, resolveNode(value, key === 'allOf')]);
  if (node.type === 'object' && !isBaseSchema) entries.push(['unevaluatedProperties', false]);
  return Object.fromEntries(entries);
}

/** The documented operations, keyed like 'GET /checks/:id'. */
export const OPERATIONS = Object.fromEntries(
  Object.entries(resolveNode(document.paths)).flatMap(([path, operationsByMethod]) =>
    Object.entries(operationsByMethod).map(([method, operation]) => [
      `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`,
      operation,
    ]),
  ),
);

function assertValid(schema, value) {
  assert.ok(ajv.validate(schema, value), JSON.stringify(ajv.errors, null, 2));
}

export function assertRequestDocumented(route, { query = {}, body, form }) {
  const { parameters = [], requestBody } = OPERATIONS[route];
  const queryEntries = parameters
    .filter((parameter) => parameter.in === 'query')
    .map(({ name, schema }) => [name, schema]);
  assertValid(
    { type: 'object', properties: Object.fromEntries(queryEntries), additionalProperties: false },
    query,
  );
  if (body) assertValid(requestBody.content['application/json'].schema, body);
  if (form) assertValid(requestBody.content['multipart/form-data'].schema, form);
}

export function assertResponseDocumented(route, { status, type, body }) {
  const response = OPERATIONS[route].responses[status];
  assert.ok(response, `${route} does not document status ${status}`);
  assert.deepEqual(Object.keys(response.content ?? {}), type ? [type] : []);
  if (type === 'application/json') assertValid(response.content[type].schema, body);
}
