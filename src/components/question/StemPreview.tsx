import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Question } from '../../api';
import { getTextStyle, type ColorName, type TextVariant } from '../../theme';
import { toPlainPreview, truncateLines } from '../../utils/text';
import { containsFraction } from '../markdown/fractions';
import {
  FractionScope,
  InlineText,
  usesFractions,
} from '../markdown/InlineText';
import { AppText, MAX_FONT_SCALE } from '../ui/AppText';

/** As a fraction of the font size. It is above the font's average, so that a line of wide characters also fits. */
const CHARACTER_WIDTH_RATIO = 0.58;
/** The width that is assumed before the first layout: that of a list row's text on the smallest phone. */
const INITIAL_WIDTH = 166;

type StemPreviewProps = {
  question: Pick<Question, 'stem' | 'chapterId'>;
  lineCount: number;
  variant: TextVariant;
  color?: ColorName;
};

/** Text with stacked fractions is a row of views, which `numberOfLines` cannot truncate, so its characters are counted. */
function StackedPreview({
  text,
  lineCount,
  ...appearance
}: Omit<StemPreviewProps, 'question'> & { text: string }) {
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const fontSize = getTextStyle(appearance.variant).fontSize * fontScale;
  const lineLength = Math.floor(width / (fontSize * CHARACTER_WIDTH_RATIO));
  return (
    <View onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <InlineText
        {...appearance}
        runs={[{ text: truncateLines(text, lineLength, lineCount) }]}
      />
    </View>
  );
}

/** The start of a question's stem, in `lineCount` lines. */
export function StemPreview({
  question: { stem, chapterId },
  lineCount,
  ...appearance
}: StemPreviewProps) {
  const text = toPlainPreview(stem);
  return usesFractions(chapterId) && containsFraction([{ text }]) ? (
    <FractionScope chapterId={chapterId}>
      <StackedPreview text={text} lineCount={lineCount} {...appearance} />
    </FractionScope>
  ) : (
    <AppText numberOfLines={lineCount} {...appearance}>
      {text}
    </AppText>
  );
}
