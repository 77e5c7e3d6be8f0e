import { Image } from 'expo-image';
import Video from 'lucide-react-native/icons/video';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useIsOnline } from '@/infrastructure/query/connectivity';
import { Icon } from '@/shared/ui/Icon';
import { createThemedStyles, radii } from '@/theme';

import { useUploadStore } from '../queue/uploadStore';

interface SubmissionThumbnailProps {
  submissionId: string;
  thumbnailUrl: string | null;
  style?: StyleProp<ViewStyle>;
}

/** The server's thumbnail, or else the draft's. `thumbnailUrl` expires, so the id is the cache key. */
export function useThumbnailSource(submissionId: string, thumbnailUrl: string | null) {
  const draftThumbnailUri = useUploadStore((state) => state.thumbnailUris[submissionId]);
  return thumbnailUrl ? { uri: thumbnailUrl, cacheKey: `thumbnail-${submissionId}` } : draftThumbnailUri;
}

export function SubmissionThumbnail({ submissionId, thumbnailUrl, style }: SubmissionThumbnailProps) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const source = useThumbnailSource(submissionId, thumbnailUrl);
  return (
    <View aria-hidden style={[styles.thumbnail, style]}>
      <Icon icon={Video} color="onDarkTrack" size={22} />
      {/* The key reloads an image that failed while offline. */}
      {source && (
        <Image
          key={String(isOnline)}
          source={source}
          recyclingKey={submissionId}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  thumbnail: {
    width: 56,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.videoBackdrop,
    overflow: 'hidden',
  },
}));
