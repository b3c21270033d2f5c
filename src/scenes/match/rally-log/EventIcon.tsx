import type {LucideIcon} from 'lucide-react-native';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Flag from 'lucide-react-native/icons/flag';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Shirt from 'lucide-react-native/icons/shirt';
import Timer from 'lucide-react-native/icons/timer';
import Volleyball from 'lucide-react-native/icons/volleyball';
import type {ReactElement} from 'react';

import type {SetEvent} from 'types/events';
import {colors} from 'configuration/colors';
import {useTokens} from 'theme';

const EVENT_ICONS: Record<SetEvent['type'], LucideIcon> = {
  rally: Volleyball,
  substitution: Repeat,
  timeout: Timer,
  liberoChange: Shirt,
  rotationFix: RotateCw,
  barePoint: CirclePlus,
  scoreAdjustment: ChevronsRight,
  setEnd: Flag,
};

export function EventIcon({type}: {type: SetEvent['type']}): ReactElement {
  const Icon = EVENT_ICONS[type];
  return <Icon size={useTokens().iconSize} color={colors.gold} aria-hidden />;
}
