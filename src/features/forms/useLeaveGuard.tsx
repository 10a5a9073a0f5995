import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { Button } from '../../ui/components/Button';
import { Sheet } from '../../ui/components/Sheet';
import { useStackNavigation } from '../routes';

interface LeaveGuard {
  question: ReactNode;
  /** Leaves without asking, after a save or a delete. */
  leave(): void;
}

/** Asks before a form with unsaved changes is left. */
export function useLeaveGuard(changed: boolean): LeaveGuard {
  const navigation = useStackNavigation();
  const finished = useRef(false);
  const [held, setHeld] = useState<NavigationAction | null>(null);

  usePreventRemove(changed, ({ data }) => {
    if (finished.current) navigation.dispatch(data.action);
    else setHeld(data.action);
  });

  return {
    leave() {
      if (finished.current) return;
      finished.current = true;
      navigation.goBack();
    },
    question: held && (
      <Sheet
        title="Discard your changes?"
        closeLabel="Keep editing"
        onClose={() => setHeld(null)}
      >
        <Button
          kind="danger"
          label="Discard"
          onPress={() => navigation.dispatch(held)}
        />
      </Sheet>
    ),
  };
}
