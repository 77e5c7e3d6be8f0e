import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radii, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

const SLIDE_DISTANCE = 160;

interface BottomSheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  children: ReactNode;
}

export function BottomSheet({ isOpen, ...panelProps }: BottomSheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={useReducedMotion() ? 'none' : 'fade'}
      visible={isOpen}
      onRequestClose={panelProps.onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top + 24 }]}>
        <Pressable aria-hidden onPress={panelProps.onClose} style={StyleSheet.absoluteFill} />
        <SheetPanel {...panelProps} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

function SheetPanel({ title, onClose, children }: Omit<BottomSheetProps, 'isOpen'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(SLIDE_DISTANCE);
  useEffect(() => offset.set(withTiming(0)), [offset]);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  return (
    <Animated.View aria-modal onAccessibilityEscape={onClose} style={[styles.panel, slideStyle]}>
      <View style={styles.header}>
        <Text role="heading" variant="section" style={styles.title}>
          {title}
        </Text>
        <IconButton icon={X} label="Close" color="textSecondary" onPress={onClose} />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: Math.max(insets.bottom, spacing.pageInset) },
        ]}
      >
        {children}
      </ScrollView>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.header,
    borderTopRightRadius: radii.header,
    backgroundColor: colors.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 14,
    paddingLeft: spacing.pageInset,
    paddingRight: 10,
  },
  title: { flex: 1 },
  content: { gap: spacing.cardGap, paddingTop: 4, paddingHorizontal: spacing.pageInset },
}));
