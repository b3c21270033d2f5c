import {createStylesHook, radii} from 'theme';

export const useStyles = createStylesHook(({buttonHeight}) => ({
  button: {
    width: buttonHeight,
    height: buttonHeight,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    borderWidth: 1,
  },
}));
