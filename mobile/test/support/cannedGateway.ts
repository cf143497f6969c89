import { act } from '@testing-library/react-native';
import type { PushGateway, PushNotification } from '@/platform/pushGateway';

/** A PushGateway that emits on demand. */
export function cannedGateway() {
  const handlers = new Set<(notification: PushNotification) => void>();
  const gateway: PushGateway = {
    register: async () => null,
    onReceive(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
  const emit = (notification: PushNotification) =>
    act(async () => handlers.forEach((handler) => handler(notification)));
  return { ...gateway, emit };
}
