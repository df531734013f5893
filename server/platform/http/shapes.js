// Building blocks for response schemas. The serialiser writes only the properties that a shape
// names, so a column added to a query cannot leak.

export const text = { type: "string" };
export const integer = { type: "integer" };
export const number = { type: "number" };
export const boolean = { type: "boolean" };
export const time = { type: "string", format: "date-time" };

export const orNull = (shape) => ({ ...shape, nullable: true });
export const arrayOf = (items) => ({ type: "array", items });
export const record = (properties) => ({ type: "object", properties });
export const extended = (shape, properties) => record({ ...shape.properties, ...properties });
export const listOf = (item, more) => record({ items: arrayOf(item), nextPage: orNull(text), ...more });

export const noContent = { 204: { type: "null", description: "Done" } };

export const refusalShape = record({
  code: text,
  message: text,
  fields: { type: "object", additionalProperties: text },
  current: { type: "object", additionalProperties: true },
});

/** A stored time as the API gives it. */
export const toIso = (milliseconds) => (milliseconds === null ? null : new Date(milliseconds).toISOString());
