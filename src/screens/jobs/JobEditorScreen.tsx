import { useState, type ReactNode } from 'react';
import { findJob } from '../../core/jobs/job';
import { useLeaveGuard } from '../../features/forms/useLeaveGuard';
import { JobFields } from '../../features/jobs/JobFields';
import { useJobForm } from '../../features/jobs/useJobForm';
import type { ScreenProps } from '../../features/routes';
import { useBook, useStores } from '../../stores/stores';
import { Button } from '../../ui/components/Button';
import { Page } from '../../ui/components/Page';
import { RowGroup } from '../../ui/components/RowGroup';
import { SwitchRow } from '../../ui/components/SwitchRow';
import { showToastAfter } from '../../ui/toast/toast';
import { ColorChoice } from './components/ColorChoice';
import { DeleteJobSheet } from './components/DeleteJobSheet';
import { PayPeriodFields } from './components/PayPeriodFields';

export function JobEditorScreen({
  route,
}: ScreenProps<'JobEditor'>): ReactNode {
  const { bookStore } = useStores();
  const { jobId } = route.params;
  const stored = useBook(book => findJob(book.jobs, jobId));
  const jobForm = useJobForm(jobId);
  const { form, change } = jobForm;
  const { question, leave } = useLeaveGuard(jobForm.changed);
  const [deleting, setDeleting] = useState(false);

  function saveJob(): void {
    const job = jobForm.submit();
    if (!job) return;
    void showToastAfter(bookStore.saveJob(job), { title: 'Job saved' });
    leave();
  }

  return (
    <Page
      title={jobId ? 'Edit job' : 'New job'}
      exit="Back"
      footer={
        <Button label="Save" disabled={jobForm.blocked} onPress={saveJob} />
      }
    >
      <JobFields {...jobForm} />
      <ColorChoice value={form.color} onChange={color => change({ color })} />
      <PayPeriodFields
        value={form.payPeriod}
        onChange={payPeriod => change({ payPeriod })}
      />
      {stored && (
        <>
          <RowGroup>
            <SwitchRow
              title="Archive"
              detail="Not offered for new shifts. Past shifts still count."
              on={form.archived}
              onChange={archived => change({ archived })}
            />
          </RowGroup>
          <Button
            kind="caution"
            label="Delete job"
            onPress={() => setDeleting(true)}
          />
          {deleting && (
            <DeleteJobSheet
              job={stored}
              onClose={() => setDeleting(false)}
              onDone={leave}
            />
          )}
        </>
      )}
      {question}
    </Page>
  );
}
