import { render } from '@testing-library/react-native';
import styled from 'styled-components/native';
import { listBrowserOnlyStyles } from './renderedTree';

test.each([
  'width: 2rem',
  'width: 50vw',
  'gap: 4px 8px',
  'position: fixed',
  'white-space: nowrap',
])('the style check rejects "%s"', declaration => {
  const Box = styled.View`
    ${declaration};
  `;
  expect(listBrowserOnlyStyles(render(<Box />).toJSON())).toHaveLength(1);
});
