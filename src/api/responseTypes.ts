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

const schemaByReference = new Map(
  Object.entries(components.schemas).map(([name, schema]) => [
    `#/components/schemas/${name}`,
    schema,
  ]),
);

function matchesType(value: unknown, type: string | string[]): boolean {
  if (Array.isArray(type)) {
    return type.some(alternative => matchesType(value, alternative));
  }
  if (value === null) {
    return type === 'null';
  }
  return Array.isArray(value)
    ? type === 'array'
    : typeof value === (type === 'integer' ? 'number' : type);
}

/** Checks types and required properties only: a newer server may send other enum values and more properties. */
function matchesSchema(value: unknown, schema: JsonSchema = {}): boolean {
  const { $ref, type, items, properties, required } = schema;
  const alternatives = schema.anyOf ?? schema.oneOf;
  if ($ref) {
    return matchesSchema(value, schemaByReference.get($ref));
  }
  if (alternatives) {
    return alternatives.some(alternative => matchesSchema(value, alternative));
  }
  if (type !== undefined && !matchesType(value, type)) {
    return false;
  }
  if (Array.isArray(value)) {
    return value.every(item => matchesSchema(item, items));
  }
  if (value === null || typeof value !== 'object') {
    return true;
  }
  const record = value as Record<string, unknown>;
  return (
    (required ?? []).every(name => name in record) &&
    Object.keys(record).every(name =>
      matchesSchema(record[name], properties?.[name]),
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
