import {expect, test} from '@jest/globals';
import app from '../../../app.json';
import {dependencies, version} from '../../../package.json';
import licences from '../../../src/assets/licences.json';

test('licences.json lists every dependency (regenerate with scripts/generateLicences.ts)', () => {
  const listedNames = licences
    .filter(({licence, text}) => licence && text)
    .map(({name}) => name);

  expect(
    Object.keys(dependencies).filter(name => !listedNames.includes(name)),
  ).toEqual([]);
});

// test/native/projects.test.ts compares the native projects with package.json.
test('the version in app.json matches package.json', () => {
  expect(app.version).toBe(version);
});
