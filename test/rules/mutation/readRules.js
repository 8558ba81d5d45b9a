import { findAtTopLevel, findBlocks, textOf, toCode, topLevelOf } from './syntax.js';

const MATCH_HEADER = /\bmatch\s+(\S+)\s+\{/g;
const FUNCTION_HEADER = /\bfunction\s+(\w+)\s*\([^)]*\)\s*\{/g;
const ALLOWED_METHODS = /\ballow\s+([^:;]+)/dg;
const ALLOW_CONDITION = /\ballow\s[^:;]+:\s*if\s([^;]+)/dg;
const RETURNED = /\breturn\s([^;]+)/dg;

// The test of a ternary only chooses a branch, so making it true would change the rule without weakening it.
const BRANCH = /(?:[^?:]*\?)*([^?:]+)/dg;
const OPERAND = /([^&|\s](?:[^&|]*[^&|\s])?)/dg;
const GROUP = /^\(\s*\)$/;
const CALL = /^!?(\w+)\(\s*\)$/;

const operandsIn = (code, expression) => findAtTopLevel(code, expression, BRANCH)
  .flatMap((branch) => findAtTopLevel(code, branch, OPERAND))
  .flatMap((operand) => (
    GROUP.test(topLevelOf(textOf(code, operand)))
      ? operandsIn(code, { start: operand.start + 1, end: operand.end - 1 })
      : [operand]
  ));

// Each `match` block that allows something: its span, its path, the methods that it names and the operands that
// decide them. Those take in the operands of every function that is itself called as one.
const readRules = (source) => {
  const code = toCode(source);
  const functions = findBlocks(code, FUNCTION_HEADER);

  const decidingOperands = (body, statement) => findAtTopLevel(code, body, statement)
    .flatMap((expression) => operandsIn(code, expression))
    .flatMap((operand) => {
      const callee = CALL.exec(topLevelOf(textOf(code, operand)))?.[1];
      const called = functions.filter(({ name }) => name === callee);
      return [operand, ...called.flatMap((each) => decidingOperands(each, RETURNED))];
    });

  return findBlocks(code, MATCH_HEADER)
    .map(({ name, ...body }) => ({
      ...body,
      path: name,
      methods: findAtTopLevel(code, body, ALLOWED_METHODS).flatMap((names) => textOf(code, names).match(/\w+/g)),
      operands: decidingOperands(body, ALLOW_CONDITION),
    }))
    .filter(({ methods }) => methods.length > 0);
};

export default readRules;
