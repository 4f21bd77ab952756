import buildSites from '../../browser/support/buildSites';
import { startTestStack } from '../../browser/support/startTestStack';

/** Starts one stack with the sample accounts for all workers, and returns its teardown. */
export default async function startSampleStack(): Promise<() => Promise<void>> {
  await buildSites();
  const stack = await startTestStack({ hasSamples: true });
  process.env.SAMPLE_STACK_URLS = JSON.stringify(stack.urls);
  return stack.stop;
}
