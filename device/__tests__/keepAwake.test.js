import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { keepAwake } from '../keepAwake.js';

jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));

it('activates the lock with its tag', async () => {
  await keepAwake.activate('walk');

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('walk');
});

it('deactivates the lock with its tag', async () => {
  await keepAwake.deactivate('walk');

  expect(deactivateKeepAwake).toHaveBeenCalledWith('walk');
});
