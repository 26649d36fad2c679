import { Linter } from 'eslint';

/** The keys that an argument can be. `*` stands for a part that is only known at run time. */
function keysOf(node) {
  if (node?.type === 'Literal') return [node.value];
  if (node?.type === 'TemplateLiteral') return [node.quasis.map(({ value }) => value.cooked).join('*')];
  if (node?.type === 'ConditionalExpression') return [node.consequent, node.alternate].flatMap(keysOf);
  // Of a list of keys, only the last resort must exist.
  return node?.type === 'ArrayExpression' ? keysOf(node.elements.at(-1)) : [];
}

/** The namespace that `t` was made for, or `*` where it is handed in. */
function namespaceIn(scope) {
  if (!scope) return '*';
  if (!scope.set.has('t')) return namespaceIn(scope.upper);
  const { init } = scope.set.get('t').defs[0].node;
  if (init?.callee?.name !== 'useTranslation') return '*';
  return init.arguments.length ? (init.arguments[0].value ?? '*') : 'common';
}

/** The names of the values that a call passes, or null if they are not written out. */
function valuesOf(node) {
  if (!node) return [];
  return node.properties?.every(({ key }) => key) ? node.properties.map(({ key }) => key.name) : null;
}

/** Each `t(…)` in a source file, as `{ namespace, key, values, line }`. */
export function translationCalls(source) {
  const calls = [];
  const create = ({ sourceCode }) => ({
    'CallExpression:matches([callee.name="t"], [callee.property.name="t"])'(node) {
      const own = node.callee.name ? namespaceIn(sourceCode.getScope(node)) : 'common';
      for (const written of keysOf(node.arguments[0])) {
        const [key, namespace = own] = written.split(':').reverse();
        calls.push({ namespace, key, values: valuesOf(node.arguments[1]), line: node.loc.start.line });
      }
    },
  });
  const fault = new Linter()
    .verify(source, {
      languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
      plugins: { words: { rules: { collect: { create } } } },
      rules: { 'words/collect': 'error' },
    })
    .find(({ fatal }) => fatal);
  if (fault) throw new SyntaxError(fault.message);
  return calls;
}
