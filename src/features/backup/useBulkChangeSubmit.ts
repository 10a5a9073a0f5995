import { showBackgroundToast } from '../../stores/backgroundToast';
import { useStores } from '../../stores/stores';
import { showFailure } from '../../ui/toast/toast';
import { useStackNavigation } from '../routes';
import { useRestoreActions } from './useRestoreActions';

interface BulkChangeRequest {
  progressLabel: string;
  successTitle: string;
  applyChange(): Promise<void>;
}

/** Returns a function that applies a restore or import, offers Undo and closes the calling screen. */
export function useBulkChangeSubmit(): (request: BulkChangeRequest) => void {
  const navigation = useStackNavigation();
  const { bookStore, bulkChangeStore, taskStore, viewStore } = useStores();
  const { undoBulkChange } = useRestoreActions();

  async function runRequest({
    applyChange,
    successTitle,
  }: BulkChangeRequest): Promise<void> {
    // False during onboarding and recovery, after which the whole navigator is replaced.
    const isMainNavigator = bookStore.getState().book.install.onboarded;
    await applyChange();
    const canUndo = bulkChangeStore.getState().undoPoint !== null;
    showBackgroundToast(viewStore, {
      title: successTitle,
      onUndo: canUndo ? undoBulkChange : undefined,
    });
    if (isMainNavigator && navigation.isFocused()) navigation.goBack();
  }

  return request => {
    // A second tap during the closing animation would overwrite the undo point.
    if (!navigation.isFocused()) return;
    taskStore
      .runTask(request.progressLabel, () => runRequest(request))
      .catch(showFailure);
  };
}
