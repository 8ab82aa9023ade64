import { createContext, use } from 'react';

export type ToastAction = Readonly<{ label: string; onPress: () => void }>;

/** A null message, such as an action's "no refusal", only clears the last one. */
export type ShowToast = (message: string | null, action?: ToastAction) => void;

export const ToastContext = createContext<ShowToast>(() => undefined);

export const useToast = (): ShowToast => use(ToastContext);
