import openApiDocument from '../../server/openapi.json';

type JsonSchema = {
  $ref?: string;
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
  type?: string | string[];
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
  required?: string[];
};

type Operation = {
  operationId: string;
  responses: {
    200?: { content: { 'application/json': { schema: JsonSchema } } };
  };
};

const { paths, components } = openApiDocument as unknown as {
  paths: Record<string, Record<string, Operation>>;
  components: { schemas: Record<string, JsonSchema> };
};

function getJsonType(value: unknown): string {
  if (value === null) {
    return 'null';
  }
  return Array.isArray(value) ? 'array' : typeof value;
}

/** Checks types and required properties only: a newer server may send other enum values and more properties. */
function matchesSchema(value: unknown, schema: JsonSchema = {}): boolean {
  const { $ref, type, items, properties = {}, required = [] } = schema;
  const alternatives = schema.anyOf ?? schema.oneOf;
  if ($ref) {
    return matchesSchema(
      value,
      components.schemas[$ref.replace('#/components/schemas/', '')],
    );
  }
  if (alternatives) {
    return alternatives.some(alternative => matchesSchema(value, alternative));
  }
  const allowedTypes = [type ?? getJsonType(value)]
    .flat()
    .map(name => name.replace('integer', 'number'));
  if (!allowedTypes.includes(getJsonType(value))) {
    return false;
  }
  if (Array.isArray(value)) {
    return value.every(item => matchesSchema(item, items));
  }
  if (value === null || typeof value !== 'object') {
    return true;
  }
  return (
    required.every(name => name in value) &&
    Object.entries(value).every(([name, property]) =>
      matchesSchema(property, properties[name]),
    )
  );
}

/** True when `value` has the type that this version of the app expects from `endpointName`. */
export function matchesResponseType(
  endpointName: string,
  value: unknown,
): boolean {
  const response = Object.values(paths)
    .flatMap(operationByMethod => Object.values(operationByMethod))
    .find(({ operationId }) => operationId === endpointName)?.responses[200];
  return (
    response !== undefined &&
    matchesSchema(value, response.content['application/json'].schema)
  );
}
