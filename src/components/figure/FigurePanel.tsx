import { useState } from 'react';
import styled from 'styled-components/native';

import type { Figure } from '../../api';
import { radii } from '../../theme';
import { InlineText } from '../markdown/InlineText';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/layout';
import { Touchable } from '../ui/Touchable';
import { FigureDrawing } from './FigureDrawing';
import { FigureViewer } from './FigureViewer';

const MAX_SCALE = 1.1;

type FigurePanelProps = {
  figure: Figure;
  caption?: string;
  /** Reaches into the card's padding, which keeps a label at 12 points on a 320-point screen. */
  isInCard?: boolean;
};

/** A figure on white, in both themes. A tap enlarges it. */
export function FigurePanel({
  figure,
  caption,
  isInCard = false,
}: FigurePanelProps) {
  const [isEnlarged, setIsEnlarged] = useState(false);
  return (
    <>
      <Paper
        aria-label={`Figure: ${figure.description}${caption ? ` ${caption}` : ''}`}
        accessibilityHint="Enlarges the figure"
        onPress={() => setIsEnlarged(true)}
        $isInCard={isInCard}
      >
        <FigureDrawing svg={figure.svg} maxScale={MAX_SCALE} />
        <Row $gap={4} $align="flex-end">
          <Column $grow>
            {caption ? (
              <InlineText
                variant="caption"
                color="inkSecondary"
                runs={[{ text: caption }]}
              />
            ) : null}
          </Column>
          <Icon name="magnify-plus-outline" size={18} color="inkSecondary" />
        </Row>
      </Paper>
      {isEnlarged && (
        <FigureViewer figure={figure} onClose={() => setIsEnlarged(false)} />
      )}
    </>
  );
}

const Paper = styled(Touchable)<{ $isInCard: boolean }>`
  gap: ${({ $isInCard }) => ($isInCard ? 0 : 8)}px;
  margin: 0px ${({ $isInCard }) => ($isInCard ? -8 : 0)}px;
  padding: ${({ $isInCard }) => ($isInCard ? 6 : 14)}px;
  border-radius: ${({ $isInCard }) => ($isInCard ? radii.option : radii.card)}px;
  background-color: ${({ theme }) => theme.colors.paper};
`;
