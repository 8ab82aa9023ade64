import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

type LeaveGuard = Readonly<{
  /** The attempt to leave that awaits the user's answer. */
  attempt: Readonly<{ onConfirm: () => void; onCancel: () => void }> | null;
  /** Leaves without asking. */
  leave: (navigate: () => void) => void;
}>;

/** Catches every way of leaving the screen: the header's button, Android's and the swipe of iOS. */
export function useLeaveGuard(guarded: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [action, setAction] = useState<NavigationAction | null>(null);
  const excused = useRef(false);
  usePreventRemove(guarded, ({ data }) =>
    excused.current ? navigation.dispatch(data.action) : setAction(data.action),
  );
  // The reason to ask may end while the question is on screen.
  if (action && !guarded) setAction(null);
  return {
    attempt: action && { onConfirm: () => navigation.dispatch(action), onCancel: () => setAction(null) },
    leave(navigate) {
      excused.current = true;
      navigate();
    },
  };
}
