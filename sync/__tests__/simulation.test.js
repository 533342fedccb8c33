import { range } from 'es-toolkit';
import fc from 'fast-check';
import { listDivergences, listLostEntries, listSelfConflicts, listUnseenLocks } from './simulation/invariants.js';
import { runEvent, settlePhones } from './simulation/runEvent.js';
import { scenario } from './simulation/scenario.js';
import { startSimulation } from './simulation/simulation.js';

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 10);
const STORE_TYPE = process.env.SIMULATION_STORE ?? 'memory';
// With one item in each batch, a phone's requests overlap, so the outcome of a seed also depends on timing.
const CLIENT_OPTIONS = process.env.SIMULATION_CONCURRENT ? { maxBatchBytes: 1 } : {};

// Shrinking a failure stops in time to report it within the test's timeout.
const SHRINK_TIMEOUT_MS = 60_000;

async function listViolations(events) {
  const simulation = await startSimulation(STORE_TYPE, CLIENT_OPTIONS);
  try {
    for (const event of events) await runEvent(simulation, event);
    await settlePhones(simulation);
    return {
      selfConflicts: listSelfConflicts(simulation),
      unseenLocks: listUnseenLocks(simulation),
      lostEntries: await listLostEntries(simulation),
      divergences: await listDivergences(simulation),
    };
  } finally {
    await simulation.close();
  }
}

it.each(range(FIRST_SEED, FIRST_SEED + SEED_COUNT))(
  'five phones converge and lose nothing with seed %i',
  async (seed) => {
    const property = fc.asyncProperty(scenario, async (events) => {
      expect(await listViolations(events)).toEqual({
        selfConflicts: [],
        unseenLocks: [],
        lostEntries: [],
        divergences: [],
      });
    });

    await fc.assert(property, {
      seed,
      numRuns: 1,
      unbiased: true,
      includeErrorInReport: true,
      interruptAfterTimeLimit: SHRINK_TIMEOUT_MS,
      markInterruptAsFailure: true,
    });
  },
);
