import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMoney } from '../../core/money/formatMoney';
import { buildSearchIndex, searchShifts } from '../../core/search/searchShifts';
import { countOf } from '../../core/text/text';
import { ShiftList } from '../../features/shifts/ShiftList';
import { useBook, useSymbol } from '../../stores/stores';
import { EmptyState } from '../../ui/components/EmptyState';
import { Screen } from '../../ui/components/Screen';
import { TextField } from '../../ui/components/TextField';
import { TitleBar } from '../../ui/components/TitleBar';
import { layout } from '../../ui/layout';
import { space } from '../../ui/tokens';

export function SearchScreen(): ReactNode {
  const history = useBook(book => book.history);
  const jobs = useBook(book => book.jobs);
  const symbol = useSymbol();
  const [query, setQuery] = useState('');
  // Deferred, so that a long history never delays the screen opening or the typed character.
  const deferredQuery = useDeferredValue<string | null>(query, null);
  const isMounted = deferredQuery !== null;
  const index = useMemo(
    () => (isMounted ? buildSearchIndex(history, jobs) : []),
    [isMounted, history, jobs],
  );
  const { shifts, totalNet } = useMemo(
    () => searchShifts(index, deferredQuery ?? ''),
    [index, deferredQuery],
  );
  const groups = useMemo(
    () => [
      {
        title: countOf(shifts.length, 'shift'),
        figure: formatMoney(totalNet, symbol),
        shifts,
      },
    ],
    [shifts, totalNet, symbol],
  );

  const emptyState = deferredQuery?.trim() ? (
    <EmptyState
      icon="magnify-close"
      title="No shifts match"
      message="Try fewer words, or an amount without its cents."
    />
  ) : (
    <EmptyState
      icon="magnify"
      title="Find a shift"
      message="Type a word from a note, a job, or an amount such as 167."
    />
  );

  return (
    <Screen>
      <TitleBar title="Search" exit="Back" />
      <View style={[layout.column, styles.section]}>
        <TextField
          autoFocus
          label="Note, job or amount"
          aria-label="Search, note, job or amount"
          value={query}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          onChangeText={setQuery}
        />
      </View>
      <ShiftList
        variant="search"
        groups={groups}
        header={
          shifts.length === 0 && (
            <View style={[layout.column, styles.section]}>{emptyState}</View>
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { paddingVertical: space.xs } });
