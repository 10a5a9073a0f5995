import { isExportOverdue } from '../../core/backup/exportStatus';
import { useBook, useToday } from '../../stores/stores';

export function useIsExportOverdue(): boolean {
  const unexportedSince = useBook(book => book.install.unexportedSince);
  const hasShifts = useBook(book => book.history.count > 0);
  const today = useToday();
  return hasShifts && isExportOverdue(unexportedSince, today);
}
