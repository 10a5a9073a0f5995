import type { ShareOutcome } from '../../core/files/files';
import { showFailure, showToast } from '../../ui/toast/toast';

/** Shows `successTitle` only for the outcome `done`: `unknown` may have been a cancel. */
export function reportShareOutcome(
  sharing: Promise<ShareOutcome>,
  successTitle: string,
): void {
  sharing.then(outcome => {
    if (outcome === 'done') showToast({ title: successTitle });
  }, showFailure);
}
