import {
  createContext,
  useContext,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';

import {
  createTokens,
  LANDSCAPE_MIN_WIDTH,
  TABLET_MIN_SHORT_SIDE,
  WIDE_MIN_WIDTH,
  type Tokens,
} from './tokens';

export {MIN_TOUCH_SIZE, radii, spacing, type Tokens} from './tokens';

const TokensContext = createContext(
  createTokens({isTablet: false, isLandscape: false, isWide: false}),
);

export function ThemeProvider({children}: PropsWithChildren): ReactElement {
  const {width, height} = useWindowDimensions();
  const isTablet = Math.min(width, height) >= TABLET_MIN_SHORT_SIDE;
  const isLandscape = width > height && width >= LANDSCAPE_MIN_WIDTH;
  const isWide = width >= WIDE_MIN_WIDTH;
  const tokens = useMemo(
    () => createTokens({isTablet, isLandscape, isWide}),
    [isTablet, isLandscape, isWide],
  );
  return <TokensContext value={tokens}>{children}</TokensContext>;
}

export function useTokens(): Tokens {
  return useContext(TokensContext);
}

/** Turns a function from tokens to styles into a hook. All instances share one sheet for each `Tokens`. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (tokens: Tokens) => Styles,
): () => Styles {
  const sheets = new WeakMap<Tokens, Styles>();
  return function useStyles() {
    const tokens = useTokens();
    let sheet = sheets.get(tokens);
    if (sheet === undefined) {
      sheet = StyleSheet.create(buildStyles(tokens));
      sheets.set(tokens, sheet);
    }
    return sheet;
  };
}
