// The long form of syncModel.test.ts: npx tsx test/runSyncSchedules.ts FIRST_SEED LAST_SEED
import { runSchedule } from './support/syncModel';

async function main(firstSeed = 1, lastSeed = 10_000) {
  let failed = 0;
  for (let seed = firstSeed; seed <= lastSeed; seed++) {
    await runSchedule(seed).catch((error) => (failed++, console.error(error)));
    if (seed % 250 === 0 || seed === lastSeed)
      console.log(`Schedules ${firstSeed} to ${seed}: ${failed} failed`);
  }
  process.exit(failed > 0 ? 1 : 0);
}

void main(...process.argv.slice(2).map(Number));
