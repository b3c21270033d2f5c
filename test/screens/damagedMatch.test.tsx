import {fireEvent, screen} from '@testing-library/react-native';

import {openMemoryDatabase} from '../../dev/node/memoryDatabase';
import {startTestMatch} from '../support/matches';
import {createSeededRuntime} from '../support/memoryRepository';
import {renderApp} from '../support/renderApp';

test('the match list marks a damaged match and claims no score', async () => {
  const database = await openMemoryDatabase();
  const {repository} = await createSeededRuntime({
    database,
    recorders: [startTestMatch()],
  });
  await database.execute("UPDATE matches SET details = '{', status = 'final'");
  renderApp(repository);
  fireEvent.press(await screen.findByText('Fall'));
  expect(await screen.findByText('Damaged')).toBeOnTheScreen();
  expect(screen.queryByText('0–0')).toBeNull();
});
