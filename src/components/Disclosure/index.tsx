import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type {PropsWithChildren, ReactElement} from 'react';

import {ListRow} from 'components/ListRow';
import {colors} from 'configuration/colors';
import {useTokens} from 'theme';

interface DisclosureProps extends PropsWithChildren {
  title: string;
  /** States the values inside, so that they can be checked without expanding. */
  summary: string;
  expanded: boolean;
  onToggle: () => void;
}

/** A row that shows or hides the content below it. */
export function Disclosure({
  title,
  summary,
  expanded,
  onToggle,
  children,
}: DisclosureProps): ReactElement {
  const {iconSize} = useTokens();
  const Chevron = expanded ? ChevronUp : ChevronDown;
  return (
    <>
      <ListRow
        title={title}
        subtitle={summary}
        aria-expanded={expanded}
        trailing={
          <Chevron size={iconSize} color={colors.textMuted} aria-hidden />
        }
        onPress={onToggle}
      />
      {expanded && children}
    </>
  );
}
