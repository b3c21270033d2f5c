import {createStylesHook} from 'theme';

const CHIP_GAP = 6;

export const useStyles = createStylesHook(() => ({
  scrollingChips: {gap: CHIP_GAP},
  wrappingChips: {flexDirection: 'row', flexWrap: 'wrap', gap: CHIP_GAP},
  chip: {flexGrow: 1, maxWidth: 280},
}));
