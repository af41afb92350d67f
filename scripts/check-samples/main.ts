import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { onFreshPhone, readFiles } from '../../dev/replay/replay';
import { fileAt } from '../../dev/stand-ins/node/files';
import { messageOf } from '../../src/text/messageOf';
import { checkFigures } from './figures';
import { checkReading, type Expected } from './reading';
import { COMPANIONS, VERDICTS } from './verdicts';

async function checkSample(folder: string, sample: string, expected: Expected) {
  const paths = [sample, COMPANIONS[sample] ?? []].flat();
  const files = await Promise.all(paths.map((path) => fileAt(join(folder, path))));
  const { finds, skipped } = await readFiles(files);
  if (!skipped.some(({ reason }) => reason.includes('encoded as'))) checkReading(finds, expected);

  return onFreshPhone(async ({ features, settle }) => {
    await features.fileImport.open(files);
    const stage = features.fileImport.stage.get();
    assert.ok(stage.name === 'preview');
    const verdict = [
      ...stage.preview.offers.map(({ kind }) => kind),
      ...stage.preview.skipped.map(({ reason }) => reason),
    ];
    assert.match(verdict.join(' | '), VERDICTS[sample] ?? /^walk$/);
    await features.fileImport.save(() => true);
    await settle();
    const walks = (await features.walks.list()).reverse();
    return checkFigures(sample, { features, walks, finds, expected });
  });
}

async function main() {
  if (!process.argv[2]) throw new Error('Usage: npm run check:samples -- FOLDER');
  const folder = resolve(process.env.INIT_CWD ?? '', process.argv[2]);
  const all = JSON.parse(await readFile(join(folder, 'expected.json'), 'utf8')) as Record<
    string,
    Expected
  >;
  const samples = Object.entries(all).filter(([sample]) => !sample.startsWith('photos/'));
  let passed = 0;
  for (const [sample, expected] of samples) {
    try {
      const notes = await checkSample(folder, sample, expected);
      console.log(`ok    ${[sample, ...notes].join('; ')}`);
      passed++;
    } catch (error) {
      console.log(`FAIL  ${sample}: ${messageOf(error)}`);
    }
  }
  console.log(`${passed} of ${samples.length} samples are as expected.`);
  if (passed === 0 || passed < samples.length) process.exitCode = 1;
}

main().catch((error) => {
  console.error(messageOf(error));
  process.exitCode = 1;
});
