import type { Gallery } from '@/infrastructure/device/device';

import { hasPermission } from './browserPermissions';
import { createClip } from './browserVideo';
import { loadSample, REFERENCE_CLIPS, type SampleClip, TEST_CLIPS } from './sampleClips';
import { showDialog } from './showDialog';

const SAMPLE_GROUPS = [
  { title: 'Reference reps', samples: REFERENCE_CLIPS },
  { title: 'Reps with a fault', samples: TEST_CLIPS },
];

function VideoPicker({ onPick }: { onPick: (video: File | SampleClip | undefined) => void }) {
  return (
    <>
      <label>
        MP4 or MOV file from disk
        <input
          type="file"
          accept=".mp4,.mov"
          onChange={({ target }) => onPick(target.files?.[0])}
          style={{ display: 'block', marginTop: 6 }}
        />
      </label>
      {SAMPLE_GROUPS.map(({ title, samples }) => (
        <section key={title}>
          <p>{title}</p>
          {samples.map((sample) => (
            <button key={sample.name} onClick={() => onPick(sample)} style={{ margin: 3, padding: 6 }}>
              {sample.name}
            </button>
          ))}
        </section>
      ))}
    </>
  );
}

export const browserGallery: Gallery = {
  async pickClip() {
    if (!hasPermission('gallery')) return { status: 'denied' };
    const choice = await showDialog<File | SampleClip | undefined>('Gallery', (close) => (
      <VideoPicker onPick={close} />
    ));
    if (!choice) return { status: 'cancelled' };
    const video = choice instanceof File ? choice : await loadSample(choice);
    return { status: 'picked', clip: await createClip(video) };
  },
};
