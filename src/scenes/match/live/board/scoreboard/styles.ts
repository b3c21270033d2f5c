import {colors} from 'configuration/colors';
import {createStylesHook, radii, spacing} from 'theme';

export const useStyles = createStylesHook(({isWide}) => ({
  left: {flexDirection: 'row'},
  right: {flexDirection: 'row-reverse'},
  scores: {
    flex: 1,
    alignItems: 'center',
    gap: isWide ? spacing.md : spacing.xs,
    paddingRight: spacing.xs,
  },
  team: {flex: 1, alignItems: 'center', gap: isWide ? spacing.sm : 3},
  fill: {flex: 1},
  score: isWide ? {letterSpacing: 2} : {fontSize: 36, letterSpacing: 1},
  setsWon: {alignItems: 'center', gap: spacing.xs},
  setLabels: {minWidth: 32},
  remaining: {paddingHorizontal: spacing.md},
  panel: {
    width: '14%',
    justifyContent: 'space-between',
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.panel,
    borderWidth: 1.5,
    borderColor: colors.outlineTile,
    backgroundColor: colors.panel,
  },
  servingPanel: {borderColor: colors.accentBright},
  panelFooter: {justifyContent: 'flex-end', gap: spacing.xs},
}));
