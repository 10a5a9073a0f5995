import type { ReactNode } from 'react';
import { activeJobs } from '../../core/jobs/job';
import { countOf } from '../../core/text/text';
import { WeekStartChoice } from '../../features/dates/WeekStartChoice';
import { useStackNavigation } from '../../features/routes';
import { useBook, useStores, useWeekStart } from '../../stores/stores';
import { ListRow } from '../../ui/components/ListRow';
import { Page } from '../../ui/components/Page';
import { RowGroup } from '../../ui/components/RowGroup';
import { CurrencyChoice } from './components/CurrencyChoice';

export function SettingsScreen(): ReactNode {
  const navigation = useStackNavigation();
  const { bookStore } = useStores();
  const jobCount = useBook(book => activeJobs(book.jobs).length);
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
      </RowGroup>
      <WeekStartChoice
        value={useWeekStart()}
        onChange={weekStartDay =>
          void bookStore.setPreferences({ weekStartDay })
        }
      />
      <CurrencyChoice />
    </Page>
  );
}
