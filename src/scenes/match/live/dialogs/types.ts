export type LiveDialogName =
  'more' | 'libero' | 'rotationFix' | 'endSet' | 'endMatch' | 'leave';

/** The scenes that open on top of Live with the match's id. */
export type MatchRouteName =
  | 'substitution'
  | 'timeout'
  | 'catchUp'
  | 'lineup'
  | 'rallyLog'
  | 'reports'
  | 'matchSettings';

export interface LiveDialogProps {
  onClose: () => void;
  onOpenDialog: (name: LiveDialogName) => void;
  onOpenScene: (name: MatchRouteName) => void;
  onEditLineup: () => void;
  onLeave: () => void;
}
