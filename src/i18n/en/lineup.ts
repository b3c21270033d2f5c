export const lineup = {
  title: 'Set %{number} line-up',
  startSet: 'Start set %{number}',
  setsWon: 'Sets %{score} against %{opponent}',
  court: {
    title: 'Starting six',
    midSetTitle: 'On court now',
    zone: 'Zone %{zone}',
    zoneLabel: 'Zone %{zone}, %{player}',
    selectedZoneLabel: 'Zone %{zone}, %{player}, selected',
    empty: 'empty',
    setterMark: 'S',
    liberoMark: 'L',
    players: 'Players',
    turn: 'Turn line-up',
    clear: 'Clear the court',
  },
  prompts: {
    fill: 'Tap players in serve order. Next: zone %{zone}.',
    setter: 'No setter is marked. Choose one under Setter.',
    change: 'Tap a zone to replace or swap its player.',
    slotSelected: 'Tap a player for zone %{zone}, or a zone to swap.',
    playerSelected: 'Tap the zone for number %{jersey}.',
  },
  roles: {
    libero: {one: 'Libero', other: 'Liberos'},
    liberoOptions: {
      one: 'Choose the libero',
      other: 'Choose up to %{count} liberos',
    },
    liberoFor: 'Libero plays for',
    liberoForOptions: 'Whom does the libero replace?',
    liberoForHint: 'The libero goes in and out for them as the team rotates.',
    liberoForUnknown: 'Learned from the first libero change',
    setter: 'Setter',
    setterOptions: 'Who sets?',
    setterHint: 'Optional. It helps tell a block from a dig.',
    none: 'None',
  },
  serve: {
    tossHint: 'The deciding set has a new toss.',
    firstServer: 'First serve',
    currentServer: 'Serving now',
    teams: {us: 'Us', them: 'Them'},
    ourSide: 'Our side, as you see it',
    sides: {left: 'Left', right: 'Right'},
    ourFirstZone: {
      us: 'Zone 1 serves first.',
      them: 'We receive, then zone 2 serves first.',
    },
    ourFirstServer: {
      us: '%{player} serves first.',
      them: 'We receive, then %{player} serves first.',
    },
  },
  incomplete: {
    players: {
      one: 'Place 1 more player on the court.',
      other: 'Place %{count} more players on the court.',
    },
    noPlayers: 'Place six players on the court.',
    toss: 'Choose who serves first.',
  },
  correction: {
    subtitle: 'Correct how the set began',
    hint: 'Every rally stays. A serve you did not tap goes to the corrected server; players you tapped keep their touches.',
    conflictsTitle: 'This changes what follows',
    conflictsHint:
      'The score stays. Whatever still does not fit is flagged in the Rally Log.',
    conflicts: {
      serveOrder:
        'The rallies no longer follow from this first serve and rotation.',
      playerNotOnCourt: {
        one: '1 rally has a touch by a player who would not be on court.',
        other:
          '%{count} rallies have a touch by a player who would not be on court.',
      },
      invalidSubstitution: {
        one: '1 substitution no longer fits.',
        other: '%{count} substitutions no longer fit.',
      },
    },
    saveAnyway: 'Save anyway',
    rerotate: 'Save and re-rotate',
    rerotateHint:
      'Re-rotating gives each rally the server and rotation that follow from this start.',
  },
};
