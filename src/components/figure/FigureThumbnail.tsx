import styled from 'styled-components/native';

import { FigureDrawing } from './FigureDrawing';
import { getViewBoxSize } from './svgText';

const PADDING = 3;

type FigureThumbnailProps = { svg: string; width: number; height: number };

/** The whole figure on a white tile of a fixed size. Decorative. */
export function FigureThumbnail({ svg, width, height }: FigureThumbnailProps) {
  return (
    <Tile $width={width} $height={height}>
      <FigureDrawing
        svg={svg}
        maxScale={(height - 2 * PADDING) / getViewBoxSize(svg).height}
      />
    </Tile>
  );
}

const Tile = styled.View<{ $width: number; $height: number }>`
  justify-content: center;
  width: ${({ $width }) => $width}px;
  height: ${({ $height }) => $height}px;
  padding: ${PADDING}px;
  border-radius: 10px;
  background-color: ${({ theme }) => theme.colors.paper};
`;
