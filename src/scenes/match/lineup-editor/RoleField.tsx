import {useState, type ReactElement} from 'react';

import type {Player} from 'types/player';
import {ChoiceGroup} from 'components/ChoiceGroup';
import {Disclosure} from 'components/Disclosure';
import {formatPlayer} from 'formatting/names';
import {translate} from 'i18n';

interface RoleFieldProps {
  title: string;
  question: string;
  hint?: string;
  emptySummary?: string;
  /** Shows the question unasked while no candidate has the role. */
  expandsWhenEmpty?: boolean;
  candidates: readonly Player[];
  selectedIds: readonly string[];
  onSelect: (playerId: string) => void;
}

/** Names the players who have a role, and expands to change them. */
export function RoleField({
  title,
  question,
  hint,
  emptySummary = translate('lineup.roles.none'),
  expandsWhenEmpty = false,
  candidates,
  selectedIds,
  onSelect,
}: RoleFieldProps): ReactElement {
  const [expandedByUser, setExpandedByUser] = useState<boolean | null>(null);
  const selectedNames = selectedIds
    .flatMap(playerId => candidates.filter(({id}) => id === playerId))
    .map(formatPlayer);
  const isExpanded =
    expandedByUser ?? (expandsWhenEmpty && selectedNames.length === 0);
  return (
    <Disclosure
      title={title}
      summary={selectedNames.join(', ') || emptySummary}
      expanded={isExpanded}
      onToggle={() => setExpandedByUser(!isExpanded)}>
      <ChoiceGroup<string>
        label={question}
        hint={hint}
        options={candidates.map(player => ({
          value: player.id,
          label: formatPlayer(player),
        }))}
        value={selectedIds}
        onSelect={playerId => {
          setExpandedByUser(true);
          onSelect(playerId);
        }}
      />
    </Disclosure>
  );
}
