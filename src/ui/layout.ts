import { StyleSheet } from 'react-native';
import { MAX_COLUMN_WIDTH, space } from './tokens';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  column: {
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: space.gutter,
  },
  stack: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.field },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: space.field },
  /** Two things at opposite ends, the second dropping below when there is no room. */
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
