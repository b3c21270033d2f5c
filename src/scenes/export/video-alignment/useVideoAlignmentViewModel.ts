import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm, type Control} from 'react-hook-form';
import type {z} from 'zod';

import type {MatchRecorder} from 'operations/MatchRecorder';
import type {AnalyzedRally, AnalyzedSet} from 'stats/analyzeMatch';
import {listTappedRallies} from 'stats/clips';
import type {Report} from 'stats/report';
import {videoTimeSchema} from 'validation/videoTime';

export interface VideoAlignmentProps {
  report: Report;
  recorder: MatchRecorder;
  onAligned: () => void;
}

interface VideoAlignmentViewModel {
  control: Control<
    z.input<typeof videoTimeSchema>,
    unknown,
    z.output<typeof videoTimeSchema>
  >;
  sets: AnalyzedSet[];
  /** An index into `sets`. */
  setChoiceIndex: number;
  rallies: AnalyzedRally[];
  rallyIndex: number;
  isSetOnly: boolean;
  onSelectSet: (index: number) => void;
  onSelectRally: (index: number) => void;
  onChangeSetOnly: (isSetOnly: boolean) => void;
  onConfirm: () => void;
}

export function useVideoAlignmentViewModel({
  report,
  recorder,
  onAligned,
}: VideoAlignmentProps): VideoAlignmentViewModel {
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(videoTimeSchema),
    defaultValues: {hours: '', minutes: '', seconds: ''},
  });
  const [setChoiceIndex, selectSet] = useState(0);
  const [rallyIndex, selectRally] = useState(0);
  const [isSetOnly, setIsSetOnly] = useState(false);
  const sets = report.sets.filter(set => listTappedRallies(set).length > 0);
  const selectedSet = sets[setChoiceIndex];
  const rallies = selectedSet ? listTappedRallies(selectedSet) : [];

  const alignVideo = ({
    videoSeconds,
  }: z.output<typeof videoTimeSchema>): void => {
    const rallyId = rallies[rallyIndex]?.entry.event.id;
    if (rallyId !== undefined) {
      recorder.dispatch({
        type: 'alignVideo',
        rallyId,
        videoSeconds,
        scope: isSetOnly ? 'set' : 'match',
      });
      onAligned();
    }
  };

  return {
    control,
    sets,
    setChoiceIndex,
    rallies,
    rallyIndex,
    isSetOnly,
    onSelectSet(index) {
      selectSet(index);
      selectRally(0);
    },
    onSelectRally: selectRally,
    onChangeSetOnly: setIsSetOnly,
    onConfirm: handleSubmit(alignVideo),
  };
}
