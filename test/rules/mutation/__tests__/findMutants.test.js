import findMutants from '../findMutants.js';

const rulesWith = (body, functions = '') => `service cloud.firestore {
  match /databases/{database}/documents {
    ${functions}
    match /posts/{id} {
      ${body}
    }
  }
}`;

const mutantsOf = (condition, functions) => findMutants(rulesWith(`allow read, write: if ${condition};`, functions));

const madeTrue = (mutants) => mutants.filter(({ after }) => after === 'true').map(({ before }) => before);

describe('findMutants', () => {
  it('changes one operand and nothing else, and says where', () => {
    expect(mutantsOf('a\n && b')[1]).toEqual({
      rules: rulesWith('allow read, write: if a\n && true;'),
      line: 6,
      before: 'b',
      after: 'true',
      collections: new Set(['posts']),
    });
  });

  it.each([
    ['takes a lone condition whole', 'a == b', ['a == b']],
    ['splits at both operators', 'a && b || c', ['a', 'b', 'c']],
    ['looks inside nested groups', 'a && (b || (c && d))', ['a', 'b', 'c', 'd']],
    ['keeps a negated group whole', '!(a && b) && c', ['!(a && b)', 'c']],
    ['does not take two groups for one', '(a + b) == (c + d)', ['(a + b) == (c + d)']],
    ['takes the branches of ternaries and leaves their tests', 'a && b ? c && d : e ? f : g', ['c', 'd', 'f', 'g']],
    ['is not misled by a map', "a == { 'b': c } && d", ["a == { 'b': c }", 'd']],
    ['is not misled by a string', "a == '&& //; (' && b", ["a == '&& //; ('", 'b']],
    ['is not misled by comments', "a // it's && (\n && /* || */ b", ['a', 'b']],
    ['is not misled by a path', 'exists(/a/$(b)/c) && d', ['exists(/a/$(b)/c)', 'd']],
  ])('%s', (_title, condition, operands) => {
    expect(madeTrue(mutantsOf(condition))).toEqual(operands);
  });

  it('follows calls into the functions that decide, and leaves those that give a value', () => {
    const functions = `
      function me() { return request.auth.uid; }
      function isMe(id) { return id == me(); }
      function owns(post) { let id = post.userId; return isMe(id) && post.open; }`;

    expect(madeTrue(mutantsOf('owns(resource.data)', functions)))
      .toEqual(['id == me()', 'isMe(id)', 'post.open', 'owns(resource.data)']);
  });

  it('weakens a shared function once, and names every collection that it guards', () => {
    const mutants = findMutants(rulesWith(
      'allow read: if isOpen(); match /likes/{like} { allow read: if isOpen(); }',
      'function isOpen() { return open; }',
    ));

    expect(mutants.filter(({ before }) => before === 'open').map(({ collections }) => [...collections]))
      .toEqual([['posts', 'likes']]);
  });

  it('opens each method that a block leaves out, whatever the blocks inside it allow', () => {
    const mutants = findMutants(rulesWith('allow read, create: if a; match /likes/{like} { allow get, write: if b; }'));

    expect(mutants.filter(({ before }) => before === '').map(({ after, collections }) => [...collections, after]))
      .toEqual([
        ['posts', 'allow update: if true;'],
        ['posts', 'allow delete: if true;'],
        ['likes', 'allow list: if true;'],
      ]);
  });

  it("offers a field list the fields of its block's other lists", () => {
    const rules = rulesWith("allow create: if hasOnly(['a', 'b']); allow update: if changesOnly(['b']);");

    expect(findMutants(rules).map(({ after }) => after)).toContain("changesOnly(['a', 'b'])");
  });
});
