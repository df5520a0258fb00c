// Checks every board in data/ against the plan that it was built from: npm run check:boards
import { audit } from './pipeline/audit.js';
import { readSet } from './pipeline/dataFiles.js';
import { PLAN } from './pipeline/plan.js';

const sets = Object.fromEntries(Object.keys(PLAN).map((set) => [set, readSet(set)]));
const faults = audit(sets);

if (faults.length > 0) {
  for (const fault of faults) console.error(fault);
  process.exitCode = 1;
} else {
  const counts = Object.entries(sets).map(([set, entries]) => `${entries.length} in ${set}`);
  console.log(`Every board is sound: ${counts.join(', ')}.`);
}
