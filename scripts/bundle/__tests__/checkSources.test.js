import checkSources from '../checkSources.js';

test("the app's own files pass, as do folders called dev or test inside a library", () => {
  const sources = ['index.js', 'domain/age.js', 'src/services/createDeviceService.js', 'node_modules/a/dev/index.js'];

  expect(() => checkSources(sources)).not.toThrow();
});

test('every file of dev tooling in a bundle is named', () => {
  const sources = ['index.js', 'dev/seed/logins.js', 'test/support/admin.js'];

  expect(() => checkSources(sources)).toThrow('holds dev tooling: dev/seed/logins.js, test/support/admin.js');
});
