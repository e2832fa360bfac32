// Writes the licences that the About screen lists. Run it when dependencies change.
import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {dependencies} from '../package.json';

const OUTPUT_FILE = 'src/assets/licences.json';
const FONT_NAMES = ['Bricolage Grotesque', 'Figtree'];

/** Joins hard-wrapped lines, which a phone would wrap a second time. */
const readParagraphs = (file: string) =>
  readFileSync(file, 'utf8')
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');

const readPackageLicence = (name: string) => {
  const directory = path.join('node_modules', name);
  const {license}: {license: string} = JSON.parse(
    readFileSync(path.join(directory, 'package.json'), 'utf8'),
  );
  const fileName = readdirSync(directory).find(entry =>
    /^licen[cs]e/i.test(entry),
  );
  const text = fileName
    ? readParagraphs(path.join(directory, fileName))
    : `Used under the ${license} licence.`;
  return {name, licence: license, text};
};

const readFontLicence = (name: string) => ({
  name,
  licence: 'OFL-1.1',
  text: readParagraphs(`src/assets/fonts/${name.replace(' ', '')}-OFL.txt`),
});

const licences = [
  ...FONT_NAMES.map(readFontLicence),
  ...Object.keys(dependencies).map(readPackageLicence),
];
writeFileSync(OUTPUT_FILE, `${JSON.stringify(licences, null, 2)}\n`);
