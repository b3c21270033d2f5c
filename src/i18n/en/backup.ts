export const backup = {
  withoutBackup: {
    one: '1 finished match is not backed up',
    other: '%{count} finished matches are not backed up',
  },
  backUpNow: 'Back up now',
};
