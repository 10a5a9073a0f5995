import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useStores } from '../../stores/stores';
import { Button } from '../../ui/components/Button';
import { EmptyState } from '../../ui/components/EmptyState';
import { Page } from '../../ui/components/Page';
import { RecoveryOptions } from './components/RecoveryOptions';

export function RecoveryScreen(): ReactNode {
  const { bookStore } = useStores();
  const failure = useStore(bookStore, state => state.readFailure);
  if (!failure) return null;
  return (
    <Page title="Apronbook">
      <EmptyState
        icon="database-alert-outline"
        title={failure.title}
        message={failure.message}
      >
        <Button label="Try again" onPress={() => void bookStore.open()} />
      </EmptyState>
      {failure.kind !== 'newerStorage' && <RecoveryOptions />}
    </Page>
  );
}
