import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';

/** Fails on anything that axe-core rates serious or critical. */
export async function expectAccessible(page: Page) {
  // A fade that is under way would be measured as low contrast, so it gets time to end.
  await expect(async () => {
    const {violations} = await new AxeBuilder({page})
      .setLegacyMode()
      .options({resultTypes: ['violations']})
      .analyze();
    const serious = violations
      .filter(({impact}) => impact === 'serious' || impact === 'critical')
      .flatMap(({id, nodes}) =>
        nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
      );
    expect(serious).toEqual([]);
  }).toPass({intervals: [300], timeout: 15_000});
}
