import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SCREEN_GUTTER } from '../../theme';

type EdgeToEdgeRowProps = {
  children: ReactNode;
  role?: 'radiogroup';
  'aria-label'?: string;
};

/** A row that scrolls sideways under the screen's gutters. */
export function EdgeToEdgeRow(props: EdgeToEdgeRowProps) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_GUTTER },
  rowContent: { gap: 8, paddingHorizontal: SCREEN_GUTTER },
});
