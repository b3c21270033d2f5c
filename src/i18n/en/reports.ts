export const reports = {
  match: {
    title: 'Reports',
    setTitle: 'Set %{number} reports',
    settings: 'Match settings',
    live: 'Live',
    rallyLog: 'Rally Log',
    export: 'Export',
    scope: 'Whole match or one set',
    wholeMatch: 'Whole match, %{result}',
    inProgress: 'Sets',
  },
  conflict: {
    message:
      'Set %{number} does not add up after a correction, so the result may be wrong.',
    action: 'Check the set',
  },
  tabs: {
    boxScore: 'Box score',
    rotations: 'Rotations',
    ratings: 'Ratings',
    charts: 'Charts',
    opponent: 'Opponent',
  },
  empty: {
    title: 'No rallies recorded',
    boxScore:
      'Record a rally on Live, and each player’s kills, aces, digs and blocks appear here.',
    rotations:
      'Record a few rallies on Live to see which rotations win and lose points.',
    ratings:
      'On Live, tap 0 to 3 after a pass or a serve to see each player’s average here.',
    charts:
      'On Live, tap the court after a serve or an attack to chart where it landed.',
    opponent:
      'On Live, tap Opponent each time they serve or attack to see their tendencies here.',
  },
  picture: {
    share: 'Share picture',
    fileName: 'Rallybook %{tab}.png',
    failed: 'The picture was not shared. Try again. (%{reason})',
  },
  rallyCount: {one: '1 rally', other: '%{count} rallies'},
  basis: {
    teams: '%{team} vs %{opponent}',
    setScore: 'Set %{number}: %{score}',
    matches: {one: '1 final match', other: '%{count} final matches'},
    summary: {
      one: 'Based on %{rallies} in 1 set',
      other: 'Based on %{rallies} in %{count} sets',
    },
    endingOnlyRallies: {
      one: '1 rally has only its ending. Its point, kill or error counts, but efficiency and ratings leave it out.',
      other:
        '%{count} rallies have only their ending. Their points, kills and errors count, but efficiency and ratings leave them out.',
    },
    unrecordedPoints: {
      one: '1 point has no recorded rally and counts only in the score.',
      other:
        '%{count} points have no recorded rally and count only in the score.',
    },
    removedPoints: {
      one: 'The score was lowered by 1 point. A rally entered by mistake counts until you delete it in the Rally Log.',
      other:
        'The score was lowered by %{count} points. A rally entered by mistake counts until you delete it in the Rally Log.',
    },
    unrecordedSets: {
      one: '1 set was not recorded and is left out of per-set rates.',
      other:
        '%{count} sets were not recorded and are left out of per-set rates.',
    },
  },
  rallyList: {
    hint: 'Each rally is listed once. Tap one to correct it.',
    empty: {
      title: 'No rallies left here',
      hint: 'No rally counts toward this number any more. Go back to see the updated report.',
    },
  },
  rotations: {
    grouping: 'Group rallies',
    chart: 'Chart of points won and lost. The table below has the numbers.',
    noSetter: {
      title: 'No setter marked',
      hint: 'Mark the setter in each set’s line-up, from the Rally Log, to group rallies by their zone.',
    },
  },
  flow: {
    title: 'Score flow',
    hint: 'Our lead after each point. Runs of %{runLength} or more are shaded.',
    runs: {us: 'Our run', them: 'Their run'},
    runScore: '%{score} run',
    runStart: 'Set %{number} at %{score}',
    timeouts: {us: 'Our timeout', them: 'Their timeout'},
  },
  ratings: {
    chart: '%{title} by player, as a chart. The table below has the numbers.',
    ballCount: '×%{ballCount}',
    unrated: {
      pass: 'Too few passes are rated for an average. On Live, tap 0 to 3 after each pass.',
      serve:
        'Too few serves are rated for an average. On Live, rate their pass from 0 to 3 after our serve.',
    },
    noSets:
      'No sets yet. On Live, tap the passer, the setter and then the hitter.',
  },
  filters: {
    skill: 'Skill',
    skills: {attack: 'Attacks', serve: 'Serves'},
    mode: 'Chart type',
    modes: {spots: 'Spots', heatMap: 'Heat map'},
    player: 'Player',
    allPlayers: 'All players',
    rotation: 'Rotation',
    allRotations: 'All rotations',
    result: 'Result',
    allResults: 'All results',
    allOpponents: 'All opponents',
  },
  columnGroups: {
    label: 'Columns',
    summary: 'Summary',
    attack: 'Attack',
    serve: 'Serve',
    pass: 'Pass',
    set: 'Set',
    dig: 'Dig',
    block: 'Block',
    points: 'Points',
  },
  total: 'Total',
  unknownOpponent: 'Unknown',
  opponentNumber: '#%{number}',
  counts: {
    fraction: '%{numerator} of %{denominator}',
    perSet: '%{numerator} in %{denominator}',
    efficiency: '%{kills}–%{errors}–%{attempts}',
    average: '%{ratedCount} of %{ballCount} rated',
  },
  tables: {
    boxScore: 'Box score',
    points: 'Where the points came from',
    rotations: 'By rotation',
    setterZones: 'By setter’s zone',
    passRatings: 'Pass ratings',
    serveRatings: 'Serve ratings',
    sideOutsByPassRating: 'Side-out by pass rating',
    attackPhases: 'Hitting off reception and in transition',
    setDistribution: 'Who got the sets',
    opponentAttack: 'Their hitters',
    opponentServe: 'Their servers',
    serveTargets: 'Whom they serve',
    opponentErrors: 'Their hitting, blocks and errors',
    opponentComparison: 'By opponent',
  },
  table: {
    explanation: '%{name}: %{explanation}',
    headings: {
      unsorted: '%{abbreviation}, %{name}',
      descending: '%{abbreviation}, %{name}, highest first',
      ascending: '%{abbreviation}, %{name}, lowest first',
    },
  },
  hints: {
    boxScore:
      'Tap a heading to sort by it and see what it means. Tap a number to see its rallies.',
    rotations:
      'A rally belongs to the rotation it began in. Tap a heading to see what it means.',
    setterZones:
      'S1 is the setter in zone 1. With two setters, the one in the back row counts.',
    passRatings:
      '3 is a perfect pass and 0 an error. Passes that were not rated are left out.',
    serveRatings:
      '4 is an ace and 0 an error. Any other serve scores 4 minus the rating of their pass.',
    sideOutsByPassRating: 'How often we won the rally after each kind of pass.',
    attackPhases: 'Efficiency, with kills–errors–attempts below it.',
    setDistribution: 'Each hitter’s share of the attacks that followed a set.',
    tagOpponent:
      'Tag their player’s number after a rally to split this by player.',
    taggedOpponents:
      'Split by the numbers tagged after rallies. Untagged balls are Unknown.',
    chooseOpponent:
      'Choose one opponent above to split this by their players’ numbers.',
    serveTargets: 'Our passers, with the one they serve most at the top.',
    opponentComparison: 'What each opponent did against us.',
  },
  rowHeadings: {
    player: 'Player',
    cause: 'Point from',
    rotations: 'Rotation',
    setterZones: 'Zone',
    pass: 'Pass',
  },
  rowLabels: {
    rotations: 'Rotation %{number}',
    setterZones: 'Setter in %{number}',
    sideOutsByPassRating: 'Pass rated %{number}',
  },
  shortRowLabels: {rotations: 'R%{number}', setterZones: 'S%{number}'},
  pointColumns: {
    us: {abbreviation: 'Us', name: 'Our points'},
    them: {abbreviation: 'Them', name: 'Their points'},
    explanation: 'An error counts for the team that got the point.',
  },
  causes: {
    kill: 'Kills',
    ace: 'Aces',
    block: 'Blocks',
    serveError: 'Opponent serve errors',
    attackError: 'Opponent attack errors',
    ballHandlingError: 'Opponent ball handling',
    fault: 'Other opponent errors',
    unknown: 'Cause not recorded',
    unrecorded: 'Rally not recorded',
    penalty: 'Penalties',
    removed: 'Taken off the score',
  },
  court: {
    halves: {us: 'Our half', them: 'Their half'},
    titles: {
      us: {attack: 'Our attacks', serve: 'Our serves'},
      them: {attack: 'Their attacks', serve: 'Their serves'},
    },
    viewpoints: {
      us: 'Their half, seen from our side',
      them: 'Our half, seen from our end line',
    },
    empty: {
      title: 'No spots marked',
      us: 'On Live, tap the court after our %{skill} to mark where it landed.',
      them: 'On Live, tap Opponent and then the court to mark where their %{skill} landed.',
    },
    noMatches: 'No spots match these filters.',
    coverage: {
      attack: '%{spotCount} of the team’s %{ballCount} attacks have a spot.',
      serve: '%{spotCount} of the team’s %{ballCount} serves have a spot.',
    },
    net: 'NET',
    results: {
      attack: {
        point: 'Kill',
        inPlay: 'In play',
        error: 'Error',
      },
      serve: {
        point: 'Ace',
        inPlay: 'In play',
        error: 'Error',
      },
    },
    zone: 'Zone %{zone}',
    labeledCount: '%{label}: %{total}',
  },
};
