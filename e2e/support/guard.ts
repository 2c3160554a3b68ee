import type {BrowserContext} from '@playwright/test';

const ELSEWHERE = /^https?:\/\/(?!(127\.0\.0\.1|localhost)(:\d+)?\/)/;

/** The browser logs these for every refusal and every request made offline. */
const FAILED_REQUEST = /^Failed to load resource/;

/**
 * Lists what no test may cause: an uncaught or logged error, or a request to another host,
 * which is stopped unsent. A test's own `page.route` for such a host comes first.
 */
export async function watchForFaults(context: BrowserContext) {
  const faults: string[] = [];
  context.on('weberror', thrown => {
    const {stack, message} = thrown.error();
    faults.push(`Uncaught: ${stack || message}`);
  });
  // The test clock logs what a timer throws, and React logs what an error boundary catches.
  context.on('console', message => {
    if (message.type() === 'error' && !FAILED_REQUEST.test(message.text())) {
      faults.push(`Logged: ${message.text()}`);
    }
  });
  await context.route(ELSEWHERE, route => {
    faults.push(`Request to another host: ${route.request().url()}`);
    return route.abort();
  });
  return faults;
}
