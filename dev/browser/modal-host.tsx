import { useSyncExternalStore, type ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';

import { Text } from '../../src/components/text';
import { createThemedStyles, radii, spacing } from '../../src/components/theme';

interface ModalRequest {
  title: string;
  content: ReactNode;
  cancel: () => void;
}

let currentRequest: ModalRequest | null = null;
const listeners = new Set<() => void>();

function setRequest(request: ModalRequest | null) {
  currentRequest = request;
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Resolves with the argument of `close`, or with null when the modal is dismissed. */
export function showModal<Result>(
  title: string,
  renderContent: (close: (result: Result | null) => void) => ReactNode,
): Promise<Result | null> {
  currentRequest?.cancel();
  return new Promise((resolve) => {
    function close(result: Result | null) {
      setRequest(null);
      resolve(result);
    }
    setRequest({ title, content: renderContent(close), cancel: () => close(null) });
  });
}

export function ModalHost() {
  const styles = useStyles();
  const request = useSyncExternalStore(subscribe, () => currentRequest);
  if (!request) {
    return null;
  }
  return (
    <Modal transparent aria-label={request.title} onRequestClose={request.cancel}>
      <View style={styles.scrim}>
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
          <Text role="heading" variant="heading">
            {request.title}
          </Text>
          {request.content}
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
    backgroundColor: 'rgba(0, 0, 0, 0.5)',
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 340,
    borderRadius: radii.hero,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, padding: spacing.xl },
}));
