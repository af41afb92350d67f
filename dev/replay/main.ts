import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { failedFile } from '../../src/services/fileInbox';
import { messageOf } from '../../src/text/messageOf';
import { fileAt } from '../stand-ins/node/files';
import { replay } from './replay';

async function main() {
  const { values, positionals } = parseArgs({
    options: { runs: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (positionals.length === 0) throw new Error('Usage: npm run -s replay -- [--runs] FILE...');
  // npm runs scripts in the package's folder, and says here where the user was.
  const paths = positionals.map((path) => resolve(process.env.INIT_CWD ?? '', path));
  const files = await Promise.all(
    paths.map((path) => fileAt(path).catch((error) => failedFile(basename(path), error))),
  );
  console.log(JSON.stringify(await replay(files, values), null, 2));
}

main().catch((error) => {
  console.error(messageOf(error));
  process.exitCode = 1;
});
