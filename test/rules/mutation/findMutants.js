import readRules from './readRules.js';
import { textOf } from './syntax.js';
import { fieldsListedIn, weakeningsOf } from './weakenings.js';

const METHOD_GROUPS = { get: 'read', list: 'read', create: 'write', update: 'write', delete: 'write' };

const oneLine = (text) => text.replace(/\s+/g, ' ');

const weakenedOperands = (source, block) => {
  const nearbyFields = fieldsListedIn(textOf(source, block));
  return block.operands.flatMap((operand) => (
    weakeningsOf(textOf(source, operand), nearbyFields).map((text) => ({ ...operand, text }))
  ));
};

const openedMethods = ({ start, methods }) => Object.entries(METHOD_GROUPS)
  .filter(([method, group]) => !methods.includes(method) && !methods.includes(group))
  .map(([method]) => ({ start, end: start, text: `allow ${method}: if true;` }));

// Every copy of the rules with one thing weakened, as `{ rules, line, before, after, collections }`.
// `collections` names those that it guards, which are several where they share a function.
const findMutants = (source) => {
  const mutants = new Map();
  for (const block of readRules(source)) {
    for (const edit of [...weakenedOperands(source, block), ...openedMethods(block)]) {
      const head = source.slice(0, edit.start);
      const rules = head + edit.text + source.slice(edit.end);
      mutants.set(rules, {
        rules,
        line: head.split('\n').length,
        before: oneLine(textOf(source, edit)),
        after: oneLine(edit.text),
        collections: new Set(mutants.get(rules)?.collections).add(block.path.split('/').at(-2)),
      });
    }
  }
  return [...mutants.values()].sort((a, b) => a.line - b.line);
};

export default findMutants;
