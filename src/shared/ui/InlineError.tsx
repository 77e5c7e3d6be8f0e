import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export function InlineError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <View accessible role="alert" style={styles.error}>
      <Icon icon={CircleAlert} color="primaryText" size={16} />
      <Text variant="smallStrong" color="primaryText" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1 },
  message: { flexShrink: 1 },
});
