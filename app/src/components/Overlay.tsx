import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { Entrance } from './Entrance';

const OverlayCountContext = createContext<Dispatch<SetStateAction<number>>>(() => undefined);

/** Hides `children` from screen readers while an overlay is open, which Android does not do. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <OverlayCountContext value={setOverlayCount}>
      <Portal.Host>
        <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.fill}>
          {children}
        </View>
      </Portal.Host>
    </OverlayCountContext>
  );
}

interface OverlayProps {
  label: string;
  onDismiss(): void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A modal layer that is open while mounted. The backdrop and Android's back button dismiss it. */
export function Overlay({ label, onDismiss, style, children }: OverlayProps) {
  const setOverlayCount = useContext(OverlayCountContext);
  useEffect(() => {
    Keyboard.dismiss();
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [setOverlayCount]);

  return (
    <Portal>
      <KeyboardAvoidingView
        role="dialog"
        aria-modal
        aria-label={label}
        behavior="padding"
        style={styles.fill}
      >
        <Entrance riseDistance={0} style={styles.fill}>
          <Modal
            visible
            onDismiss={onDismiss}
            overlayAccessibilityLabel="Dismiss"
            style={style}
            contentContainerStyle={styles.content}
          >
            {children}
          </Modal>
        </Entrance>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { maxHeight: '100%', shadowOpacity: 0 },
});
