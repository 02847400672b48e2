import { createContext, Fragment, use, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import styled from 'styled-components/native';

import type { Subject } from '../../api';
import { findChapter } from '../../catalog/chapters';
import { getTextStyle, type ColorName, type TextVariant } from '../../theme';
import { containsDevanagari, joinExpressions } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/layout';
import {
  containsFraction,
  splitRuns,
  splitWords,
  type Piece,
  type Run,
} from './fractions';

const SUBJECTS_WITH_FRACTIONS: (Subject | undefined)[] = [
  'math',
  'science',
  'reasoning',
];
/** The width of a space, as a fraction of the font size. */
const SPACE_WIDTH_RATIO = 0.27;
/** A zero-width space. Before a leading fraction, it gives the line the baseline of its text instead of the numerator's. */
const BASELINE_ANCHOR: Piece = { text: '\u200B' };

const IsStackingContext = createContext(false);

/** False for a subject without fractions: in English, 24/7 is not one. */
export function usesFractions(chapterId: string): boolean {
  return SUBJECTS_WITH_FRACTIONS.includes(findChapter(chapterId)?.subject);
}

/** Stacks the fractions in `children`, if the chapter's subject has any. */
export function FractionScope({
  chapterId,
  children,
}: {
  chapterId: string;
  children: ReactNode;
}) {
  const isStacking = usesFractions(chapterId);
  return <IsStackingContext value={isStacking}>{children}</IsStackingContext>;
}

type InlineTextProps = {
  runs: Run[];
  variant?: TextVariant;
  color?: ColorName;
  isBold?: boolean;
  testID?: string;
  style?: StyleProp<ViewStyle>;
};

function joinText(runs: Run[]): string {
  return runs.map(({ text }) => text).join('');
}

function PlainText({ runs, testID, style, ...appearance }: InlineTextProps) {
  const textProps = {
    ...appearance,
    isDevanagari: containsDevanagari(joinText(runs)),
  };
  return (
    <AppText testID={testID} style={style} {...textProps}>
      {runs.map(({ text, ...emphasis }, index) =>
        emphasis.isBold ? (
          <AppText key={index} {...textProps} {...emphasis}>
            {text}
          </AppText>
        ) : (
          <Fragment key={index}>{text}</Fragment>
        ),
      )}
    </AppText>
  );
}

/** A `View` inside `Text` aligns differently on each platform, so the line is a wrapping row of words. */
function StackedLine({
  runs,
  variant = 'body',
  color = 'text',
  isBold,
}: InlineTextProps) {
  const { fontSize } = getTextStyle(variant);
  const words = splitWords(runs).map((word, index) =>
    index === 0 && word[0]?.denominator !== undefined
      ? [BASELINE_ANCHOR, ...word]
      : word,
  );

  function renderPiece(
    { text, denominator, ...emphasis }: Piece,
    index: number,
  ) {
    const textProps = { variant, color, isBold, ...emphasis };
    return denominator === undefined ? (
      <AppText key={index} {...textProps}>
        {text}
      </AppText>
    ) : (
      <Fraction key={index}>
        <Term {...textProps} isCentered $baseSize={fontSize}>
          {text}
        </Term>
        <FractionBar $color={textProps.color} />
        <Term {...textProps} isCentered $baseSize={fontSize}>
          {denominator}
        </Term>
      </Fraction>
    );
  }

  return (
    <Line aria-hidden $wrap $spaceWidth={fontSize * SPACE_WIDTH_RATIO}>
      {words.map((word, index) => (
        <Word key={index} $wrap>
          {word.map(renderPiece)}
        </Word>
      ))}
    </Line>
  );
}

/** One paragraph of plain and bold runs. Inside a `FractionScope`, its fractions are stacked. */
export function InlineText({
  runs: writtenRuns,
  testID,
  style,
  ...appearance
}: InlineTextProps) {
  const isStacking = use(IsStackingContext);
  const runs = writtenRuns.map(run => ({
    ...run,
    text: joinExpressions(run.text),
  }));
  if (!isStacking || !containsFraction(runs)) {
    return (
      <PlainText runs={runs} testID={testID} style={style} {...appearance} />
    );
  }
  return (
    <Column
      accessible
      role="group"
      aria-label={joinText(runs)}
      testID={testID}
      style={style}
    >
      {splitRuns(runs, '\n').map((line, index) => {
        const LineText = containsFraction(line) ? StackedLine : PlainText;
        return <LineText key={index} runs={line} {...appearance} />;
      })}
    </Column>
  );
}

const Line = styled(Row)<{ $spaceWidth: number }>`
  column-gap: ${({ $spaceWidth }) => $spaceWidth}px;
`;

const Word = styled(Row)`
  max-width: 100%;
`;

const Fraction = styled.View`
  margin: 2px 1px;
`;

const Term = styled(AppText)<{ $baseSize: number }>`
  padding: 0px 2px;
  font-size: ${({ $baseSize }) => Math.max(12, $baseSize - 2)}px;
  line-height: ${({ $baseSize }) => $baseSize + 2}px;
`;

const FractionBar = styled.View<{ $color: ColorName }>`
  height: 1.5px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;
