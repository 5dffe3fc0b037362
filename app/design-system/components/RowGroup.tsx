import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme';
import { RADIUS, SPACING } from '../tokens/dimensions';

interface GroupedRowProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** One row's part of a card. A virtualised list uses it directly. */
export function GroupedRow({ index, rowCount, children }: GroupedRowProps): ReactElement {
  const colors = useColors();
  const isFirst = index === 0;
  const isLast = index === rowCount - 1;
  return (
    <View
      style={[
        styles.row,
        { backgroundColor: colors.card },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {!isFirst && <View style={[styles.separator, { backgroundColor: colors.control }]} />}
      {children}
    </View>
  );
}

export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children);
  return (
    <View>
      {Children.map(rows, (row, index) => (
        <GroupedRow index={index} rowCount={rows.length}>
          {row}
        </GroupedRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { overflow: 'hidden' },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  separator: { height: 1, marginHorizontal: SPACING.lg },
});
