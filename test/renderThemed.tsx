import { render } from '@testing-library/react-native';
import { ThemeProvider } from 'styled-components/native';
import { lightTheme } from '../src/theme';

/** Renders a component that needs the theme but not the store. */
export function renderThemed(element) {
  return render(<ThemeProvider theme={lightTheme}>{element}</ThemeProvider>);
}
