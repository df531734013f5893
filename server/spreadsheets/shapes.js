import { ofEachAdField } from "@tarim-agi/rules/adFields";

import {
  arrayOf,
  boolean,
  extended,
  integer,
  orNull,
  record,
  refusalShape,
  text,
} from "#server/platform/http/shapes.js";

const valuesShape = record({ id: text, ...ofEachAdField("shape") });

export const importShape = record({
  rows: arrayOf(
    record({
      line: integer,
      action: text,
      ad: valuesShape,
      fields: refusalShape.properties.fields,
      saved: valuesShape,
      conflicts: arrayOf(text),
      isOffSale: boolean,
      doubt: orNull(text),
    }),
  ),
  ignoredColumns: arrayOf(text),
  preview: text,
});

export const importRefusalShape = extended(refusalShape, importShape.properties);
