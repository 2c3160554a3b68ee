import {createSimulation} from './simulation';

const SEEDS = Array.from({length: 20}, (_, index) => index + 1);

test('nothing is lost, doubled, brought back or misattributed under random faults', async () => {
  const simulation = await createSimulation();
  const results = [];
  for (const seed of SEEDS) {
    results.push(await simulation.run(seed));
  }
  expect(await simulation.run(SEEDS[0])).toEqual(results[0]);
  await simulation.close();

  expect(Math.min(...results.map(({writes}) => writes))).toBeGreaterThan(10);
  expect(results.some(({failed}) => failed > 0)).toBe(true);
});

test('the simulation fails when the server forgets idempotency keys', async () => {
  const simulation = await createSimulation({idempotency: false});
  const runAll = async () => {
    for (const seed of SEEDS) {
      await simulation.run(seed);
    }
  };
  await expect(runAll()).rejects.toThrow(
    /exactly once|both landed and failed|Nothing explains/,
  );
  await simulation.close();
});
