import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { yearOf } from '../../../core/dates/day';
import { yearsWorked } from '../../../core/shifts/history';
import { reportShareOutcome } from '../../../features/sharing/reportShareOutcome';
import { useBook, useStores, useToday } from '../../../stores/stores';
import { ListRow } from '../../../ui/components/ListRow';
import { RowGroup } from '../../../ui/components/RowGroup';
import { Select } from '../../../ui/components/Select';
import { layout } from '../../../ui/layout';
import { useIsCompact } from '../../../ui/theme';
import { space } from '../../../ui/tokens';

export function AnnualReportCard(): ReactNode {
  const { exporter } = useStores();
  const years = yearsWorked(useBook(book => book.history)).reverse();
  const currentYear = yearOf(useToday());
  const isCompact = useIsCompact();
  const [selectedYear, setSelectedYear] = useState(currentYear);
  const year = years.includes(selectedYear) ? selectedYear : years[0];

  function exportReport(reportYear: string): void {
    reportShareOutcome(
      exporter.exportAnnualReport(reportYear),
      `Summary of ${reportYear} exported`,
    );
  }

  return (
    <RowGroup>
      <View style={isCompact ? styles.stacked : layout.row}>
        <View style={!isCompact && layout.fill}>
          <ListRow
            icon="file-document-outline"
            title="Annual summary PDF"
            detail={
              year
                ? 'Months, jobs and a daily record'
                : 'Ready once you have a shift'
            }
            trailing={null}
            onPress={year ? () => exportReport(year) : undefined}
          />
        </View>
        {year !== undefined && (
          <Select
            label="Year"
            options={years.map(value => ({ value, label: value }))}
            value={year}
            onChange={setSelectedYear}
          />
        )}
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({ stacked: { paddingBottom: space.md } });
