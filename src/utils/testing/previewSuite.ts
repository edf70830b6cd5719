import { afterAll, afterEach, beforeAll, expect, jest } from '@jest/globals';

import { startPreview, type VisitOptions } from './preview';
import type { Visitor } from './visitor';

export const MONDAY_NIGHT = '2027-02-08T22:00:00Z';

/** Starts the preview for a test file. A test fails if the page threw, logged an error or called another host.
 * `build` gives the folder of a preview other than the usual one.
 */
export function previewSuite(build?: () => Promise<string>) {
  let preview: Awaited<ReturnType<typeof startPreview>>;
  const visitors: Visitor[] = [];
  jest.setTimeout(90_000);
  beforeAll(async () => {
    preview = await startPreview(await build?.());
  }, 600_000);
  afterEach(async () => {
    await preview.closeVisits();
    expect(visitors.splice(0).flatMap(({ faults }) => faults)).toEqual([]);
  });
  afterAll(() => preview.close());
  return async (time = MONDAY_NIGHT, options?: VisitOptions) => {
    const visitor = await preview.visit(time, options);
    visitors.push(visitor);
    return visitor;
  };
}
