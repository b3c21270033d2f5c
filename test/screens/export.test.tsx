import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {playEvents, startTestMatch} from '../support/matches';
import {createSeededRuntime} from '../support/memoryRepository';
import {renderApp} from '../support/renderApp';

const PDF_FILE = expect.objectContaining({
  fileName: '2026-09-01-Falcons-vs-A-M-16-Black-report.pdf',
});

const pressLabel = async label =>
  fireEvent.press(await screen.findByLabelText(label));
const pressText = async text => fireEvent.press(await screen.findByText(text));
const expectCall = (mock, argument) =>
  waitFor(() => expect(mock).toHaveBeenCalledWith(argument));

let services;

beforeEach(async () => {
  const recorder = playEvents(
    startTestMatch({match: {opponent: 'A&M; 16 "Black"'}}),
    'ace',
    'ace',
  );
  recorder.dispatch({type: 'startVideoClock'});
  const {repository} = await createSeededRuntime({
    recorders: [playEvents(recorder, 'ace')],
  });
  services = renderApp(repository);
  await pressLabel('More');
  await pressText('Reports');
  fireEvent.press(await screen.findByRole('button', {name: 'Export'}));
  await screen.findByText('PDF report');
});

test('E-mail PDF drafts a message with the report attached', async () => {
  await pressLabel('E-mail PDF');
  await expectCall(
    services.fileSender.composeMail,
    expect.objectContaining({
      subject: 'Falcons vs A&M; 16 "Black"',
      attachment: PDF_FILE,
    }),
  );
});

test('with no mail account, Share is one tap away', async () => {
  services.fileSender.composeMail.mockResolvedValue('noMailAccount');
  await pressLabel('E-mail PDF');
  await screen.findByText('No mail account; use Share instead');
  await pressText('Share');
  await expectCall(services.fileSender.shareFile, PDF_FILE);
});

test('Print renders on the chosen paper', async () => {
  await pressText('A4');
  await pressLabel('Print');
  await expectCall(services.fileSender.printPdf, PDF_FILE);
  expect(services.pdfRenderer.renderPdf.mock.calls[0][0].pageSize).toEqual({
    width: 595,
    height: 842,
  });
});

test('a failure names its cause', async () => {
  services.fileCache.writeTextFile.mockRejectedValue(
    new Error('No space left on device'),
  );
  await pressLabel('MaxPreps');
  expect(
    await screen.findByText('MaxPreps did not work: No space left on device'),
  ).toBeOnTheScreen();
});

test('a canceled share is not an error', async () => {
  services.fileSender.shareFile.mockResolvedValue('canceled');
  await pressLabel('Box score CSV');
  await expectCall(
    services.fileSender.shareFile,
    expect.objectContaining({mimeType: 'text/csv'}),
  );
  await waitFor(() =>
    expect(screen.getByLabelText('Box score CSV')).toBeEnabled(),
  );
  expect(screen.queryByText(/did not work/)).toBeNull();
});

test('it says how many rallies have no time code', () => {
  expect(
    screen.getByText('2 of 3 rallies have no time code and are left out.'),
  ).toBeOnTheScreen();
});

test('it says that the match is not finished', () => {
  expect(screen.getByText(/^This match is not finished/)).toBeOnTheScreen();
});
