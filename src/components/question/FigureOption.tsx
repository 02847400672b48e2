import { useState } from 'react';
import styled from 'styled-components/native';

import type { Figure } from '../../api';
import { FigureDrawing } from '../figure/FigureDrawing';
import { FigureViewer } from '../figure/FigureViewer';
import { IconButton } from '../ui/IconButton';
import { Column } from '../ui/layout';
import {
  getOptionLetter,
  OptionFrame,
  OptionLetter,
  OptionMark,
  type OptionProps,
} from './optionParts';

const MAX_SCALE = 1.3;

/** One cell of the 2 × 2 grid. A tap chooses it, so enlarging has a button of its own. */
export function FigureOption({
  figure,
  ...option
}: OptionProps & { figure: Figure }) {
  const [isEnlarged, setIsEnlarged] = useState(false);
  const title = `Option ${getOptionLetter(option.index)}`;
  return (
    <Column $grow>
      <Frame {...option}>
        <Column $gap={4} $align="center">
          <OptionLetter {...option} />
          <OptionMark {...option} />
        </Column>
        <Paper>
          <FigureDrawing svg={figure.svg} maxScale={MAX_SCALE} />
        </Paper>
      </Frame>
      <ZoomSlot>
        <IconButton
          icon="magnify-plus-outline"
          label={`Enlarge ${title}`}
          color="iconMuted"
          onPress={() => setIsEnlarged(true)}
        />
      </ZoomSlot>
      {isEnlarged && (
        <FigureViewer
          figure={figure}
          title={title}
          onClose={() => setIsEnlarged(false)}
        />
      )}
    </Column>
  );
}

const Frame = styled(OptionFrame)`
  flex-grow: 1;
  gap: 4px;
  min-height: 112px;
  padding: 6px;
`;

const Paper = styled.View`
  flex: 1;
  align-self: center;
  padding: 3px;
  border-radius: 10px;
  background-color: ${({ theme }) => theme.colors.paper};
`;

const ZoomSlot = styled.View`
  position: absolute;
  bottom: 2px;
  left: 2px;
`;
