import {OPPOSITE_EDGE, type NetEdge} from 'components/CourtGrid/orientation';
import {useTokens} from 'theme';

import {useLiveView} from './context';

/** In landscape the halves follow our side of the gym; in portrait ours stays at the bottom. */
export function useOurNetEdge(): NetEdge {
  const ourSide = useLiveView(view => view.ourSide);
  return useTokens().isLandscape ? OPPOSITE_EDGE[ourSide] : 'top';
}
