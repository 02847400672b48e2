import { memo } from 'react';
import { parse, SvgAst } from 'react-native-svg';
import styled from 'styled-components/native';

import { applyFonts, getViewBoxSize } from './svgText';

const FULL_SIZE = { width: '100%', height: '100%' };

type FigureDrawingProps = {
  svg: string;
  /** The most points that one unit of the `viewBox` may take. */
  maxScale: number;
};

/** Fills the available width up to `maxScale`. Decorative: its parent carries the description. */
export const FigureDrawing = memo(function FigureDrawingView({
  svg,
  maxScale,
}: FigureDrawingProps) {
  const { width, height } = getViewBoxSize(svg);
  return (
    <Bounds aria-hidden $maxWidth={width * maxScale}>
      <Canvas $aspectRatio={width / height}>
        <SvgAst ast={parse(svg, applyFonts)} override={FULL_SIZE} />
      </Canvas>
    </Bounds>
  );
});

const Bounds = styled.View<{ $maxWidth: number }>`
  align-self: center;
  width: 100%;
  max-width: ${({ $maxWidth }) => $maxWidth}px;
  pointer-events: none;
`;

const Canvas = styled.View<{ $aspectRatio: number }>`
  aspect-ratio: ${({ $aspectRatio }) => $aspectRatio};
`;
