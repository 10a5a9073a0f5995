import type { ReactNode } from 'react';
import { describeLastExport } from '../../core/backup/exportStatus';
import { activeJobs } from '../../core/jobs/job';
import { countOf, joinParts } from '../../core/text/text';
import { useIsExportOverdue } from '../../features/backup/useIsExportOverdue';
import { WeekStartChoice } from '../../features/dates/WeekStartChoice';
import { useStackNavigation } from '../../features/routes';
import {
  useBook,
  useStores,
  useToday,
  useWeekStart,
} from '../../stores/stores';
import { ListRow } from '../../ui/components/ListRow';
import { Page } from '../../ui/components/Page';
import { RowGroup } from '../../ui/components/RowGroup';
import { CurrencyChoice } from './components/CurrencyChoice';
import { PremiumSettings } from './components/PremiumSettings';

export function SettingsScreen(): ReactNode {
  const navigation = useStackNavigation();
  const { bookStore } = useStores();
  const jobCount = useBook(book => activeJobs(book.jobs).length);
  const lastExportAt = useBook(book => book.install.lastExportAt);
  const isBackupDue = useIsExportOverdue();
  const today = useToday();

  return (
    <Page title="Settings">
      <RowGroup>
        <ListRow
          icon="silverware-fork-knife"
          title="Jobs"
          detail={
            jobCount > 0
              ? `${countOf(jobCount, 'job')}, with rate and tip out`
              : 'Add where you work'
          }
          onPress={() => navigation.navigate('Jobs')}
        />
        <ListRow
          icon="cash-check"
          title="Paychecks"
          detail="Check a pay stub or share a tip report"
          onPress={() => navigation.navigate('Paychecks', {})}
        />
        <ListRow
          icon={isBackupDue ? 'shield-alert-outline' : 'shield-check-outline'}
          title="Backup & Export"
          detail={joinParts([
            isBackupDue && 'Time for a backup',
            describeLastExport(lastExportAt, today),
          ])}
          onPress={() => navigation.navigate('Backup')}
        />
      </RowGroup>
      <WeekStartChoice
        value={useWeekStart()}
        onChange={weekStartDay =>
          void bookStore.setPreferences({ weekStartDay })
        }
      />
      <CurrencyChoice />
      <PremiumSettings />
    </Page>
  );
}
