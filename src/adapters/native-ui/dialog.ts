import { Alert, type AlertButton } from 'react-native';

import type { DialogRequest } from '../../services/ports/native-ui';

export function showDialog<ActionId extends string>(
  request: DialogRequest<ActionId>,
): Promise<ActionId | null> {
  return new Promise((resolve) => {
    const cancel = () => resolve(null);
    const actionButtons = request.actions.map((action): AlertButton => ({
      text: action.label,
      style: action.isDestructive ? 'destructive' : 'default',
      onPress: () => resolve(action.id),
    }));
    // Android makes the last button the positive one. iOS positions the cancel button by its style.
    Alert.alert(
      request.title,
      request.message,
      [{ text: request.cancelLabel, style: 'cancel', onPress: cancel }, ...actionButtons],
      { cancelable: true, onDismiss: cancel },
    );
  });
}
