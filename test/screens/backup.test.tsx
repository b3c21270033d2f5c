import {fireEvent, screen} from '@testing-library/react-native';

import {DamagedDatabaseError, NewerDatabaseError} from 'repositories/errors';

import {
  addFinalMatch,
  createBackupText,
  createEmptyDevice,
  createPickedFile,
  createSeasonDevice,
} from '../support/devices';
import {renderApp} from '../support/renderApp';

const REMINDER_TEXT = '1 finished match is not backed up';

const findText = text => screen.findByText(text);

async function pressButtons(...names) {
  for (const name of names) {
    fireEvent.press(await screen.findByRole('button', {name, disabled: false}));
  }
}

describe('a canceled share', () => {
  let device;

  beforeEach(async () => {
    device = await createSeasonDevice();
    await addFinalMatch(device);
    const {fileSender} = renderApp(device.repository);
    fileSender.shareFile.mockResolvedValue('canceled');
    await pressButtons('Back up now', 'Back up season: Fall');
    await findText('Not backed up yet');
  });

  test('leaves the reminder', () => {
    expect(screen.getByText(REMINDER_TEXT)).toBeOnTheScreen();
  });

  test('counts once the user confirms that the file was saved', async () => {
    await pressButtons('I saved or sent it');

    expect(
      await findText('No finished match needs a backup'),
    ).toBeOnTheScreen();
  });
});

test('a failed restore is shown and can be repeated', async () => {
  const text = await createBackupText(await createSeasonDevice());
  const device = await createEmptyDevice();
  const {filePicker} = renderApp(device.repository);
  filePicker.pickFile.mockResolvedValue(createPickedFile(text));
  device.database.injectFaults(index => (index === 0 ? 'rollback' : null));
  await pressButtons(/^Backup/, 'Choose a backup file', 'Restore');
  await findText('Nothing was restored');

  await pressButtons('Restore');

  expect(await findText('Backup restored')).toBeOnTheScreen();
});

test.each([
  ['findLiveMatch', DamagedDatabaseError, 'Your saved data is damaged'],
  ['findLiveMatch', NewerDatabaseError, 'Update Rallybook to open your data'],
  ['listSeasons', DamagedDatabaseError, 'Your saved data is damaged'],
])(
  'when %s fails with %p, the app names the fault and offers the file',
  async (methodName, ErrorClass, title) => {
    const {repository} = await createSeasonDevice();
    jest.spyOn(repository, methodName).mockRejectedValue(new ErrorClass());

    renderApp(repository);

    expect(await findText(title)).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: 'Share data file'}),
    ).toBeOnTheScreen();
  },
);
