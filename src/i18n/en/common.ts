export const common = {
  appName: 'Rallybook',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  save: 'Save',
  delete: 'Delete',
  tryAgain: 'Try again',
  loading: 'Loading',
  decrease: 'Decrease %{label}',
  increase: 'Increase %{label}',
  us: 'Us',
  team: 'Team',
  loadFailed: {
    title: 'This could not be opened',
    hint: 'Nothing was changed. %{reason}',
  },
  saveFailed:
    'Not saved. Check that the device has free space, then try again. (%{reason})',
  screenFailed: {
    title: 'Something went wrong on this screen',
    hint: 'Everything you recorded is kept. %{reason}',
  },
  unsaved: {
    title: {
      one: '1 action is not saved',
      other: '%{count} actions are not saved',
    },
    hint: 'Keep the app open and free some space.',
    retry: 'Retry',
  },
  discard: {
    title: 'Discard your changes?',
    message: 'What you entered here is not saved yet.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
};
