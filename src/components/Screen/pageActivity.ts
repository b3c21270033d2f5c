import {NavigationContext} from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  useLayoutEffect,
  useRef,
} from 'react';

/** Returns false while a dialog or another scene covers the page. */
type PageActivityCheck = () => boolean;

/** Provided to a page's content and not to its dialog. The value is stable, so opening a dialog renders no consumer. */
export const PageActivityContext = createContext<PageActivityCheck>(() => true);

export function usePageActivityCheck(hasDialog: boolean): PageActivityCheck {
  // Undefined on the startup page, which is outside the navigator.
  const navigation = useContext(NavigationContext);
  const hasDialogRef = useRef(hasDialog);
  useLayoutEffect(() => {
    hasDialogRef.current = hasDialog;
  }, [hasDialog]);
  return useCallback(
    () => !hasDialogRef.current && (navigation?.isFocused() ?? true),
    [navigation],
  );
}
