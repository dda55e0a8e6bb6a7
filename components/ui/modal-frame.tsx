import type { PropsWithChildren } from 'react';
import { Modal, Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useTheme } from '@/hooks/use-theme';

import { DirectionView } from './direction-view';

interface ModalFrameProps extends PropsWithChildren {
  label?: string;
  onClose: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The scrim and window that Sheet and Dialog share. It is open for as long as it is mounted. */
export function ModalFrame({ label, onClose, style, children }: ModalFrameProps) {
  const { colors } = useTheme();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      aria-label={label}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.fill}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
        <KeyboardAvoidingView behavior="padding" style={styles.layer}>
          <DirectionView onAccessibilityEscape={onClose} style={[styles.layer, style]}>
            {children}
          </DirectionView>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  layer: { flex: 1, pointerEvents: 'box-none' },
});
