import type { Delivery, Notifier } from '@/lib/services/notifier';

// One tap can be reported both as the launch notification and as an event.
const DUPLICATE_TAP_WINDOW_MS = 10_000;

interface Tap {
  id: string;
  route: string;
}

export interface NotifierEvents extends Pick<Notifier, 'onTap' | 'onDelivery'> {
  /** Keeps `tap` until a handler subscribes, and ignores a second report of it. */
  emitTap(tap: Tap): void;
  /** Resolves when every handler has finished. */
  emitDelivery(delivery: Delivery): Promise<void>;
}

/** The subscriptions of a `Notifier`. Taps have one handler at a time. */
export function createNotifierEvents(): NotifierEvents {
  const deliveryHandlers = new Set<Parameters<Notifier['onDelivery']>[0]>();
  let tapHandler: ((route: string) => void) | null = null;
  let bufferedTap: Tap | null = null;
  let lastTap: { id: string; handledAt: number } | null = null;

  function emitTap(tap: Tap): void {
    if (tap.id === lastTap?.id && Date.now() - lastTap.handledAt < DUPLICATE_TAP_WINDOW_MS) {
      return;
    }
    if (!tapHandler) {
      bufferedTap = tap;
      return;
    }
    bufferedTap = null;
    lastTap = { id: tap.id, handledAt: Date.now() };
    tapHandler(tap.route);
  }

  return {
    emitTap,
    async emitDelivery(delivery) {
      await Promise.all([...deliveryHandlers].map((handler) => handler(delivery)));
    },
    onTap(handler) {
      tapHandler = handler;
      if (bufferedTap) {
        emitTap(bufferedTap);
      }
      return () => {
        tapHandler = null;
      };
    },
    onDelivery(handler) {
      deliveryHandlers.add(handler);
      return () => {
        deliveryHandlers.delete(handler);
      };
    },
  };
}
