import { StatusBar } from 'expo-status-bar';
import type { VideoSource } from 'expo-video';
import Minimize from 'lucide-react-native/icons/minimize';
import { Modal, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { LessonDetail } from '@/infrastructure/http/api.gen';
import { useBottomInset } from '@/navigation/useBottomInset';
import { IconButton } from '@/shared/ui/IconButton';
import { Text } from '@/shared/ui/Text';
import type { Playback } from '@/shared/video/usePlayback';
import { useVideo } from '@/shared/video/useVideo';
import { createThemedStyles, spacing } from '@/theme';

import { LessonVideoControls } from './LessonVideoControls';
import { LessonVideoPicture } from './LessonVideoPicture';
import { useCaption } from './useCaption';

/** The picture is wider than the screen by its empty side margins. */
const PICTURE_WIDTH_RATIO = 1.1;
const MAX_SCREEN_HEIGHT_FRACTION = 0.56;

interface LessonVideoFullScreenProps {
  lesson: LessonDetail;
  source: VideoSource;
  playback: Playback;
  isMirrored: boolean;
  initialTimeMs: number;
  onClose: (timeMs: number) => void;
}

/**
 * The system's full screen would drop the captions and the mirroring. This one has its own player, because
 * Android cannot attach one player to two views.
 */
export function LessonVideoFullScreen(props: LessonVideoFullScreenProps) {
  const { lesson, source, playback, isMirrored, initialTimeMs, onClose } = props;
  const styles = useStyles();
  const padding = { paddingTop: useSafeAreaInsets().top, paddingBottom: useBottomInset() };
  const screenSize = useWindowDimensions();
  const size = Math.min(
    screenSize.width * PICTURE_WIDTH_RATIO,
    screenSize.height * MAX_SCREEN_HEIGHT_FRACTION,
  );
  const video = useVideo(source, { mode: playback.mode, rate: playback.rate, initialTimeMs });
  const caption = useCaption(lesson, video.clock);
  const closeModal = () => onClose(video.clock.getState());

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={closeModal}
    >
      <StatusBar style="light" />
      <GestureHandlerRootView onAccessibilityEscape={closeModal} style={[styles.screen, padding]}>
        <View style={styles.heading}>
          <Text role="heading" variant="overline" color="gold" align="center">
            {lesson.title}
          </Text>
          <Text variant="display" color="onDark" align="center" numberOfLines={2}>
            {caption?.title}
          </Text>
        </View>
        <LessonVideoPicture video={video} posterUrl={lesson.posterUrl} size={size} isMirrored={isMirrored} />
        <View style={styles.description}>
          <Text variant="action" color="onDarkSecondary" align="center" maxFontSizeMultiplier={1.3}>
            {caption?.description}
          </Text>
        </View>
        <LessonVideoControls video={video} playback={playback}>
          <IconButton
            icon={Minimize}
            label="Exit full screen"
            color="onDark"
            size={20}
            onPress={closeModal}
          />
        </LessonVideoControls>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.videoBackdrop },
  heading: { flex: 4, justifyContent: 'flex-end', gap: 4, paddingHorizontal: spacing.pageInset },
  description: { flex: 3, paddingHorizontal: spacing.pageInset },
}));
