import type {BrowserContext} from '@playwright/test';

const ELSEWHERE = /^https?:\/\/(?!(127\.0\.0\.1|localhost)(:\d+)?\/)/;

/**
 * Lists what no test may cause: an uncaught error, a breach of the content security policy, or a
 * request to another host, which is stopped unsent. A test's own `page.route` for such a host comes first.
 */
export async function watchForFaults(context: BrowserContext) {
  const faults: string[] = [];
  context.on('weberror', thrown => {
    const {stack, message} = thrown.error();
    faults.push(`Uncaught: ${stack || message}`);
  });
  context.on('console', message => {
    if (
      message.type() === 'error' &&
      /Content Security Policy/i.test(message.text())
    ) {
      faults.push(message.text());
    }
  });
  await context.route(ELSEWHERE, route => {
    faults.push(`Request to another host: ${route.request().url()}`);
    return route.abort();
  });
  return faults;
}
