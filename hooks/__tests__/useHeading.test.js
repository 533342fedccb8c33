import { NavigationContext } from '@react-navigation/native';
import { act, renderHookAsync } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { createFakeServices } from '../../dev/fakes/index.js';
import { LocationProvider, useHeading } from '../useLocation.js';
import { ServicesContext } from '../useServices.js';

const FOCUSED_NAVIGATION = { isFocused: () => true, addListener: () => noop };

function renderHeading(services) {
  const Providers = ({ children }) => (
    <ServicesContext value={services}>
      <NavigationContext value={FOCUSED_NAVIGATION}>
        <LocationProvider>{children}</LocationProvider>
      </NavigationContext>
    </ServicesContext>
  );
  return renderHookAsync(useHeading, { wrapper: Providers });
}

describe('useHeading', () => {
  it('rounds a heading just below 360 degrees to 0', async () => {
    const { services, controls } = createFakeServices({});
    const { result } = await renderHeading(services);

    await act(async () => controls.phoneLocation.setHeading(359.7));

    expect(result.current).toBe(0);
  });

  it('is null without the location permission', async () => {
    const { services, controls } = createFakeServices({});
    controls.phoneLocation.setPermission('denied');

    const { result } = await renderHeading(services);

    expect(result.current).toBeNull();
  });
});
