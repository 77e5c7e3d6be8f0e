import Maximize from 'lucide-react-native/icons/maximize';
import { type Ref, useImperativeHandle, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { LessonDetail } from '@/infrastructure/http/api.gen';
import { Badge } from '@/shared/ui/Badge';
import { IconButton } from '@/shared/ui/IconButton';
import { ControlsScrim } from '@/shared/video/ControlsScrim';
import { usePlayback } from '@/shared/video/usePlayback';
import { useVideo } from '@/shared/video/useVideo';
import { createThemedStyles, spacing } from '@/theme';

import { LessonVideoControls } from './LessonVideoControls';
import { LessonVideoFullScreen } from './LessonVideoFullScreen';
import { LessonVideoPicture } from './LessonVideoPicture';
import { useCaption } from './useCaption';

const MAX_SCREEN_HEIGHT_FRACTION = 0.42;
/** A criterion's highlight fades in during this time from the start of its caption. */
const HIGHLIGHT_DELAY_MS = 400;

export interface LessonVideoHandle {
  /** Pauses on the moment that shows the criterion. */
  seekToCriterion: (criterionId: string) => void;
}

interface LessonVideoProps {
  lesson: LessonDetail;
  /** Shows the demonstration as a southpaw would perform it. */
  isMirrored: boolean;
  ref?: Ref<LessonVideoHandle>;
}

export function LessonVideo({ lesson, isMirrored, ref }: LessonVideoProps) {
  const styles = useStyles();
  const screenSize = useWindowDimensions();
  const size = Math.min(screenSize.width, screenSize.height * MAX_SCREEN_HEIGHT_FRACTION);
  const [isFullScreen, setIsFullScreen] = useState(false);
  const playback = usePlayback({ shouldAutoplay: true });
  // The URL is content-addressed, so the player's own cache serves it offline.
  const source = { uri: lesson.videoUrl, useCaching: true };
  const video = useVideo(source, { mode: isFullScreen ? 'paused' : playback.mode, rate: playback.rate });
  const caption = useCaption(lesson, video.clock);

  useImperativeHandle(ref, () => ({
    seekToCriterion(criterionId) {
      const criterionCaption = lesson.captions.find((candidate) => candidate.criterionId === criterionId);
      if (!criterionCaption) return;
      playback.setIsPlaying(false);
      video.seekTo(Math.min(criterionCaption.startMs + HIGHLIGHT_DELAY_MS, criterionCaption.endMs - 1));
    },
  }));

  function closeFullScreen(timeMs: number) {
    video.seekTo(timeMs);
    setIsFullScreen(false);
  }

  return (
    <View style={styles.stage}>
      <LessonVideoPicture video={video} posterUrl={lesson.posterUrl} size={size} isMirrored={isMirrored} />
      {video.status === 'ready' && caption && (
        <Badge label={caption.title} tone="onVideo" style={styles.caption} />
      )}
      {video.status !== 'failed' && <ControlsScrim />}
      {video.status !== 'failed' && (
        <LessonVideoControls video={video} playback={playback} style={styles.controls}>
          <IconButton
            icon={Maximize}
            label="Full screen"
            color="onDark"
            size={20}
            onPress={() => setIsFullScreen(true)}
          />
        </LessonVideoControls>
      )}
      {isFullScreen && (
        <LessonVideoFullScreen
          lesson={lesson}
          source={source}
          playback={playback}
          isMirrored={isMirrored}
          initialTimeMs={video.clock.getState()}
          onClose={closeFullScreen}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stage: { backgroundColor: colors.videoBackdrop },
  caption: { position: 'absolute', top: 10, left: spacing.cardPadding, maxWidth: '90%' },
  controls: { position: 'absolute', left: 0, right: 0, bottom: 2 },
}));
