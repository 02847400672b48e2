import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';

import type { ColorName } from '../../theme';

/** Decorative: the text beside it says what is running. */
export function Spinner({ color = 'primaryFill' }: { color?: ColorName }) {
  return <ActivityIndicator aria-hidden color={useTheme().colors[color]} />;
}
