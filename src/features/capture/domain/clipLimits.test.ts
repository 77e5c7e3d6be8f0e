import { buildClip } from '@test/fakeDevice';

import { validateClip } from './clipLimits';

test.each([
  [{ durationSec: 1.94 }, 'clip_too_short'],
  [{ durationSec: 1.95 }, null],
  [{ durationSec: 15.04 }, null],
  [{ durationSec: 15.5 }, null],
  [{ durationSec: 15.51 }, 'clip_too_long'],
  [{ sizeBytes: 104_857_600 }, null],
  [{ sizeBytes: 104_857_601 }, 'clip_too_large'],
])('validates a clip with %j as %s', (overrides, expectedCode) => {
  expect(validateClip(buildClip(overrides))).toBe(expectedCode);
});
