// Runs one fault at full size against a running Staffroom, and prints what it found.
import { MINUTE } from '../../functions/domain/days.js';
import { FULL_SIZES } from './sizes.mjs';

const MOST_MINUTES = 20;
const MOST_FAULTS_SHOWN = 40;

const [name, seed] = process.argv.slice(2);

setTimeout(() => {
    console.error(`${name} did not finish in ${MOST_MINUTES} minutes.`);
    process.exit(1);
}, MOST_MINUTES * MINUTE);

const { provoke } = await import(`./${name}.mjs`);
const { figures, faults } = await provoke({ ...FULL_SIZES[name], seed: Number(seed) });

console.log(`\n${name}: ${faults.length} faults in ${Math.round(process.uptime())} s`);
console.log(figures);
faults.slice(0, MOST_FAULTS_SHOWN).forEach((fault) => console.error(`  ${fault}`));
process.exit(faults.length > 0 ? 1 : 0);
