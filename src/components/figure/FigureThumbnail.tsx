import styled from 'styled-components/native';

import { FigureDrawing } from './FigureDrawing';
import { getViewBoxSize } from './svgText';

/** The padding and the border together. */
const INSET = 3;

type FigureThumbnailProps = { svg: string; width: number; height: number };

/** The whole figure on a white tile of a fixed size. Decorative. */
export function FigureThumbnail({ svg, width, height }: FigureThumbnailProps) {
  return (
    <Tile $width={width} $height={height}>
      <FigureDrawing
        svg={svg}
        maxScale={(height - 2 * INSET) / getViewBoxSize(svg).height}
      />
    </Tile>
  );
}

const Tile = styled.View<{ $width: number; $height: number }>`
  justify-content: center;
  width: ${({ $width }) => $width}px;
  height: ${({ $height }) => $height}px;
  padding: ${INSET - 1}px;
  border: 1px solid ${({ theme }) => theme.colors.border};
  border-radius: 10px;
  background-color: ${({ theme }) => theme.colors.paper};
`;
