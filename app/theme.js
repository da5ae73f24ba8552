import { DefaultTheme } from '@react-navigation/native';
import { fonts } from '../theme/fonts.js';

const face = (fontFamily) => ({ fontFamily, fontWeight: 'normal' });

/** Headers and the tab bar are deep green on every screen, so the status bar is always light. */
export function navigationTheme(palette) {
  return {
    dark: true,
    colors: {
      ...DefaultTheme.colors,
      primary: palette.onHome,
      background: palette.page,
      card: palette.home,
      text: palette.onHome,
      border: palette.arc,
    },
    fonts: {
      regular: face(fonts.body),
      medium: face(fonts.label),
      bold: face(fonts.heading),
      heavy: face(fonts.display),
    },
  };
}

export const headerOptions = {
  headerShadowVisible: false,
  headerTitleAlign: 'left',
  headerTitleStyle: { ...face(fonts.heading), fontSize: 22 },
};

/** The arc runs up behind the header of the screens that have one. */
export const arcHeader = (palette) => ({ headerStyle: { backgroundColor: palette.arc } });
