import type { ErrorBoundaryProps } from 'expo-router';
import { ScrollView } from 'react-native';

import { StateMessage } from '@/shared/ui/StateMessage';
import { createThemedStyles, spacing } from '@/theme';

/** The error boundary's screen. It renders outside the providers and the navigator, so it uses neither. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const styles = useStyles();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <StateMessage
        illustration="error"
        title="Something went wrong"
        message="Your clips and your progress are safe."
        action={{ label: 'Try again', onPress: retry }}
      />
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { backgroundColor: colors.canvas },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.pageInset },
}));
