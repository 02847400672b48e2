import { useState } from 'react';
import { Modal, ScrollView, useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';

import type { Figure } from '../../api';
import { SCREEN_GUTTER } from '../../theme';
import { Caption } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Footer, Screen } from '../ui/Screen';
import { TopBar } from '../ui/TopBar';
import { FigureDrawing } from './FigureDrawing';
import { getViewBoxSize } from './svgText';

/** Zoom 1 fits the figure to the width of the screen. */
const MAX_ZOOM = 3;
const ZOOM_STEP = 0.5;
/** A figure that fits at fewer points a unit would look no larger than on the page, so it opens zoomed in. */
const MIN_OPENING_SCALE = 1.5;
const SCROLL_CONTENT_STYLE = { flexGrow: 1 };

type FigureViewerProps = {
  figure: Figure;
  title?: string;
  onClose: () => void;
};

/** The figure alone on the screen. It scrolls in both directions when zoomed in. */
export function FigureViewer({
  figure,
  title = 'Figure',
  onClose,
}: FigureViewerProps) {
  const fitWidth = useWindowDimensions().width - 2 * SCREEN_GUTTER;
  const fitScale = fitWidth / getViewBoxSize(figure.svg).width;
  const [zoom, setZoom] = useState(
    fitScale < MIN_OPENING_SCALE ? 1 + ZOOM_STEP : 1,
  );

  function renderZoomButton(direction: -1 | 1) {
    const nextZoom = zoom + direction * ZOOM_STEP;
    return (
      <IconButton
        icon={
          direction === 1 ? 'magnify-plus-outline' : 'magnify-minus-outline'
        }
        label={direction === 1 ? 'Zoom in' : 'Zoom out'}
        size={52}
        color="primaryText"
        fill="primarySurface"
        isRepeatable
        isDisabled={nextZoom < 1 || nextZoom > MAX_ZOOM}
        onPress={() => setZoom(nextZoom)}
      />
    );
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <Screen>
        <TopBar
          title={title}
          leading="close"
          onLeadingPress={onClose}
          trailing={zoom > 1 && <Caption>Drag to see the rest</Caption>}
        />
        <Paper tabIndex={0} contentContainerStyle={SCROLL_CONTENT_STYLE}>
          <ScrollView horizontal persistentScrollbar tabIndex={0}>
            <Frame
              accessible
              role="img"
              aria-label={figure.description}
              $width={fitWidth * zoom}
            >
              <FigureDrawing svg={figure.svg} maxScale={fitScale * zoom} />
            </Frame>
          </ScrollView>
        </Paper>
        <Footer>
          {renderZoomButton(-1)}
          {renderZoomButton(1)}
          <Button isFlexible label="Done" onPress={onClose} />
        </Footer>
      </Screen>
    </Modal>
  );
}

const Paper = styled.ScrollView`
  background-color: ${({ theme }) => theme.colors.paper};
`;

const Frame = styled.View<{ $width: number }>`
  justify-content: center;
  width: ${({ $width }) => $width}px;
  margin: ${SCREEN_GUTTER}px;
`;
