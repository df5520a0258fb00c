// Builds the files in data/: npm run puzzles -- [--threads N] [SET...]
// The audit refuses a released set that comes out differently, so only the lessons can change.
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { audit } from './pipeline/audit.js';
import { readSet, writeSet } from './pipeline/dataFiles.js';
import { PLAN } from './pipeline/plan.js';
import { runJobs } from './pipeline/workers.js';

const ALL_SETS = Object.keys(PLAN);
const USAGE = `Usage: npm run puzzles -- [--threads N] [SET...]
Builds the sets named, or all of them: ${ALL_SETS.join(', ')}.`;

function fail(message) {
  console.error(message);
  process.exit(1);
}

function readArguments() {
  const options = { threads: { type: 'string', default: String(availableParallelism()) } };
  try {
    const { values, positionals } = parseArgs({ options, allowPositionals: true });
    const unknown = positionals.find((set) => !ALL_SETS.includes(set));
    if (unknown !== undefined) throw new Error(`There is no set called "${unknown}".`);
    if (!/^[1-9]\d*$/.test(values.threads)) throw new Error('--threads takes a number from 1 up.');
    const isWanted = (set) => positionals.length === 0 || positionals.includes(set);
    return { threadCount: Number(values.threads), wanted: ALL_SETS.filter(isWanted) };
  } catch (error) {
    return fail(`${error.message}\n${USAGE}`);
  }
}

/** A terminal gets one line that counts up, and a log gets a line for each twentieth. */
function showProgress(done, total) {
  const line = `${done} of ${total} boards, ${Math.round(process.uptime())} s`;
  if (process.stderr.isTTY) process.stderr.write(`\r${line}${done === total ? '\n' : ''}`);
  else if (done % Math.ceil(total / 20) === 0 || done === total) console.error(line);
}

const { threadCount, wanted } = readArguments();
const jobs = wanted.flatMap((set) => PLAN[set].map((order) => ({ set, order })));
const results = await runJobs(jobs, threadCount, (done) => showProgress(done, jobs.length));

const built = (set) => results.filter((_, index) => jobs[index].set === set);
const sets = Object.fromEntries(
  ALL_SETS.map((set) => [set, wanted.includes(set) ? built(set) : readSet(set)]),
);
const faults = audit(sets);
if (faults.length > 0) fail(`${faults.join('\n')}\nNothing was written.`);

for (const set of wanted) writeSet(set, sets[set]);
console.log(`Checked and wrote ${wanted.map((set) => `data/${set}.json`).join(', ')}.`);
