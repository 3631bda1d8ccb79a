import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

type Licence = { name: string; identifier: string; text: string };
type PackageManifest = { license: string; dependencies: Record<string, string> };

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

/** Joins the hard-wrapped lines of each paragraph and drops rules, so that the text wraps to the width of a phone. */
function readLicenceText(filePath: string): string {
  const paragraphs = readFileSync(filePath, 'utf8')
    .trim()
    .split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.replace(/(\s|[-=]{4,})+/g, ' ').trim()).join('\n\n');
}

function readPackageLicence(name: string): Licence {
  const directory = path.join('node_modules', name);
  const identifier = readManifest(directory).license;
  const fileName = readdirSync(directory).find((entry) => /^licen[cs]e/i.test(entry));
  const text = fileName ? readLicenceText(path.join(directory, fileName)) : `Released under the ${identifier} licence.`;
  return { name, identifier, text };
}

const licences: Licence[] = [
  {
    name: 'SSD MobileNet v2 by Google, modified',
    identifier: 'Apache-2.0',
    text: readLicenceText('assets/models/LICENSE'),
  },
  {
    name: 'Inter typeface',
    identifier: 'OFL-1.1',
    text: readLicenceText('node_modules/@expo-google-fonts/inter/LICENSE_FONT'),
  },
  ...Object.keys(readManifest('.').dependencies).map(readPackageLicence),
];

writeFileSync('assets/licences.json', JSON.stringify(licences));
