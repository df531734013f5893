import { readFileSync } from "node:fs";

import aliases from "./aliases.cjs";

/** The syntax tree of what a text file exports under a name. */
function exportedValue(context, source, name) {
  const file = aliases.resolve(source).path;
  const { body } = context.languageOptions.parser.parse(readFileSync(file, "utf8"), {
    ecmaVersion: "latest",
    sourceType: "module",
  });
  return body
    .flatMap((statement) => statement.declaration?.declarations ?? [])
    .find(({ id }) => id.name === name)?.init;
}

const isPlainObject = (node) =>
  node?.type === "ObjectExpression" && node.properties.every(({ key, computed }) => key && !computed);

/** An ESLint rule. Without a type checker, a renamed text would show up only as a crash or a gap on some screen. */
export default {
  create(context) {
    /** Follows `node`, which stands for the object `value`, through member reads and `const TEXT = …`. */
    function follow(node, value) {
      const { parent } = node;
      if (!isPlainObject(value)) return;
      if (parent.type === "VariableDeclarator" && parent.id.type === "Identifier")
        return followUses(parent, value);
      if (parent.type !== "MemberExpression" || parent.computed || parent.object !== node) return;

      const found = value.properties.find(({ key }) => (key.name ?? key.value) === parent.property.name);
      if (found) follow(parent, found.value);
      else
        context.report({
          node: parent.property,
          message: `There is no text "${parent.property.name}" here.`,
        });
    }

    function followUses(declaration, value) {
      const [{ references }] = context.sourceCode.getDeclaredVariables(declaration);
      for (const use of references) if (!use.init) follow(use.identifier, value);
    }

    return {
      // On leaving, by when every node knows its parent.
      "Program:exit"({ body }) {
        for (const { source, specifiers } of body.filter((node) =>
          node.source?.value.startsWith("#/text/"),
        )) {
          for (const specifier of specifiers.filter(({ imported }) => imported)) {
            followUses(specifier, exportedValue(context, source.value, specifier.imported.name));
          }
        }
      },
    };
  },
};
