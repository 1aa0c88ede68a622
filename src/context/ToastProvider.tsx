import { createContext, type PropsWithChildren, type ReactElement, use, useState } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface ToastMessage {
  text: string;
  action?: { label: string; onPress: () => void };
}

/** Replaces the visible message; null dismisses it. */
type ShowToast = (message: ToastMessage | null) => void;

const ShowToastContext = createContext<ShowToast | null>(null);
const ToastMessageContext = createContext<ToastMessage | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [message, setMessage] = useState<ToastMessage | null>(null);

  return (
    <ShowToastContext value={setMessage}>
      <ToastMessageContext value={message}>{children}</ToastMessageContext>
    </ShowToastContext>
  );
}

export function useShowToast(): ShowToast {
  return useRequiredContext(ShowToastContext, 'ToastProvider');
}

export function useToastMessage(): ToastMessage | null {
  return use(ToastMessageContext);
}
