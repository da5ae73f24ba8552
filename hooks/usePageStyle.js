import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MARGIN = 16;
const WIDEST = 640;

/** The style of a page's content: a centred column, clear of cut-outs and the navigation bar. */
export function usePageStyle() {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  return {
    alignSelf: 'center',
    width: '100%',
    maxWidth: WIDEST,
    paddingTop: MARGIN,
    paddingLeft: MARGIN + insets.left,
    paddingRight: MARGIN + insets.right,
    paddingBottom: MARGIN + (isAboveTabBar ? 0 : insets.bottom),
  };
}
