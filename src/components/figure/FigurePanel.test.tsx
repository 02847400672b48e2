import { screen } from '@testing-library/react-native';
import { Text } from 'react-native-svg';
import { listBrowserOnlyStyles } from '../../../test/renderedTree';
import { renderThemed } from '../../../test/renderThemed';
import { FigurePanel } from './FigurePanel';

function renderFigure(elements) {
  const svg = `<svg viewBox="0 0 300 100">${elements}</svg>`;
  renderThemed(<FigurePanel figure={{ svg, description: 'A lamp.' }} />);
}

test.each([
  ['<text font-weight="800">A</text>', 'Nunito-ExtraBold'],
  ['<text font-weight="600">A</text>', 'Nunito-SemiBold'],
  ['<g font-weight="600"><text>A</text></g>', 'Nunito-SemiBold'],
  ['<text font-weight="800">कमल</text>', 'NotoSansDevanagari-Bold'],
])('%s is set in %s', (elements, fontFamily) => {
  renderFigure(elements);
  expect(screen.UNSAFE_getByType(Text).props).toMatchObject({
    fontFamily,
    fontWeight: 'normal',
  });
});

test('a screen reader gets the description', () => {
  renderFigure('<circle r="5"/>');
  expect(screen.getByLabelText('Figure: A lamp.')).toBeOnTheScreen();
});

test('a figure has native styles', () => {
  renderFigure('<circle r="5"/>');
  expect(listBrowserOnlyStyles(screen.toJSON())).toEqual([]);
});
