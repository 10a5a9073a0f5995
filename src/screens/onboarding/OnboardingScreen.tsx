import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SnapshotSection } from '../../features/backup/SnapshotSection';
import { useRestoreActions } from '../../features/backup/useRestoreActions';
import { useSnapshots } from '../../features/backup/useSnapshots';
import { WeekStartChoice } from '../../features/dates/WeekStartChoice';
import { JobFields } from '../../features/jobs/JobFields';
import { useJobForm } from '../../features/jobs/useJobForm';
import { useStores, useWeekStart } from '../../stores/stores';
import { AppText } from '../../ui/components/AppText';
import { Button } from '../../ui/components/Button';
import { Page } from '../../ui/components/Page';
import { SectionLabel } from '../../ui/components/SectionLabel';
import { TextButton } from '../../ui/components/TextButton';
import { layout } from '../../ui/layout';
import { space } from '../../ui/tokens';

export function OnboardingScreen(): ReactNode {
  const { bookStore } = useStores();
  const jobForm = useJobForm();
  const defaultWeekStart = useWeekStart();
  const [weekStart, setWeekStart] = useState(defaultWeekStart);

  const { restoreFromFile } = useRestoreActions();
  const newestSnapshot = useSnapshots().find(
    snapshot => snapshot.shiftCount > 0,
  );

  function submitForm(): void {
    const job = jobForm.submit();
    if (job) void bookStore.finishOnboarding(job, weekStart);
  }

  return (
    <Page
      hero={
        <>
          <View style={layout.spread}>
            <AppText variant="eyebrow" color="heroGold">
              Apronbook
            </AppText>
            <TextButton
              label="Skip"
              color="heroText"
              onPress={() =>
                void bookStore.finishOnboarding(null, defaultWeekStart)
              }
            />
          </View>
          <AppText role="heading" variant="display" color="heroText">
            Know what every shift paid.
          </AppText>
          <AppText color="heroSoft">
            No account, no sign-in. Works offline.
          </AppText>
        </>
      }
      footer={
        <Button
          label="Get started"
          disabled={jobForm.blocked}
          onPress={submitForm}
        />
      }
    >
      {newestSnapshot && (
        <SnapshotSection
          title="Your records were found on this phone"
          snapshots={[newestSnapshot]}
        />
      )}
      <SectionLabel title="Your first job" />
      <JobFields {...jobForm} />
      <WeekStartChoice value={weekStart} onChange={setWeekStart} />
      <Button
        kind="plain"
        icon="tray-arrow-down"
        label="Restore from backup"
        onPress={restoreFromFile}
        style={styles.restoreButton}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ restoreButton: { marginTop: space.md } });
