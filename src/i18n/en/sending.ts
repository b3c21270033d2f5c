export const sending = {
  title: 'Export',
  versus: 'vs',
  groups: {
    report: 'PDF report',
    services: 'Statistics services',
    video: 'Video',
    desktop: 'Desktop programs',
  },
  choices: {
    mailPdf: {
      title: 'E-mail PDF',
      hint: 'Box score, rotations, ratings and charts, attached to a new message',
    },
    sharePdf: {
      title: 'Share PDF',
      hint: 'The same report, for a team chat or your files',
    },
    print: {title: 'Print', hint: 'Page 1 is a box score to pin up'},
    maxPreps: {
      title: 'MaxPreps',
      hint: 'Player totals for the stat import on MaxPreps',
    },
    vbgame: {
      title: 'vbgame XML',
      hint: 'Box score and play by play, in the layout college stats sites use',
    },
    hudl: {
      title: 'Hudl',
      hint: 'Every touch with its time, to tag your video in Hudl',
    },
    sportscode: {
      title: 'Sportscode',
      hint: 'A labeled clip for each rally, for a Sportscode timeline',
    },
    webVtt: {
      title: 'WebVTT subtitles',
      hint: 'The score and each rally in words, for any video player',
    },
    boxScoreCsv: {
      title: 'Box score CSV',
      hint: 'A row for each player, for Excel or Google Sheets',
    },
    touchesCsv: {
      title: 'Touches CSV',
      hint: 'A row for each touch, for your own pivot tables',
    },
    dataVolley: {
      title: 'DataVolley',
      hint: 'A .dvw scout file. Their players and receptions, serve types and unrated grades are filler',
    },
  },
  noMailAccount: 'No mail account; use Share instead',
  share: 'Share',
  failed: '%{choice} did not work: %{reason}',
  paper: {label: 'Paper size', letter: 'Letter', a4: 'A4'},
  supplierId: {
    label: 'MaxPreps supplier ID',
    hint: 'Optional. Leave it empty unless MaxPreps gave you one.',
  },
  matchOnly:
    'Files for MaxPreps, video and DataVolley cover one match. Open a match, then Export.',
  backup: {
    title: 'Backup',
    hint: 'A file that Rallybook can restore, here or on another device',
  },
  empty: {
    title: 'Nothing to export yet',
    hint: 'A season export covers finished matches. Finish one, or open a live match and export that.',
  },
  unfinished: 'This match is not finished. The files hold its rallies so far.',
  endingsOnly: {
    one: '1 rally has only its ending, so its digs and other swings are missing from these files.',
    other:
      '%{count} rallies have only their ending, so their digs and other swings are missing from these files.',
  },
  overlappingSet:
    'Set %{number} starts before the previous set ends. These files need the whole match in one video: line set %{number} up again.',
  untimed: {
    all: 'No rally has a time code yet. Line the match up with its video to use these files.',
    some: {
      one: '1 of %{total} rallies has no time code and is left out.',
      other: '%{count} of %{total} rallies have no time code and are left out.',
    },
  },
  alignment: {
    title: 'Line up with video',
    message:
      'Enter where the serve of the rally below is in your video. The other rallies follow from when you tapped them.',
    set: 'Set',
    rally: 'Rally',
    rallySummary: '%{score}: %{rally}',
    hours: 'Hours',
    minutes: 'Minutes',
    seconds: 'Seconds',
    invalidNumber: 'Digits only',
    missingTime: 'Enter a time',
    setOnly: 'This set only',
    setOnlyHint: 'For a camera that was paused between sets.',
    confirm: 'Line up',
    done: 'The time codes now follow your video.',
  },
};
