import runSamples, {SAMPLES} from './engineSamples';
import {runOnHermes} from '../../bench/harness';

const COMPILE_TIMEOUT_MS = 180_000;

let hermesResults;
let nodeResults;

beforeAll(async () => {
  hermesResults = await runOnHermes('test/phone/engineSamples.ts');
  nodeResults = await runSamples();
}, COMPILE_TIMEOUT_MS);

test.each(Object.keys(SAMPLES))(
  '%s gives the same result on Hermes as on Node',
  name => {
    expect(hermesResults[name]).toEqual(nodeResults[name]);
  },
);
