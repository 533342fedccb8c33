import { assessFix, FALLBACK_DELAY_MS, MAX_FIX_AGE_MS } from '../fixRules.js';
import { advanceTime, createServices, startTracker } from './startTracker.js';

const TWO_YEARS_MS = 2 * 365 * 24 * 3600 * 1000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startTrackerWithPermission(permission, promptAnswer) {
  const services = createServices();
  services.phoneLocation.setPermission(permission, promptAnswer);
  return startTracker(services);
}

async function suspendAndResumeApp(appState) {
  appState.setActive(false);
  appState.setActive(true);
  await advanceTime(0);
}

describe('the location permission', () => {
  it('is requested when a screen first needs a position', async () => {
    const { getState } = await startTrackerWithPermission('undetermined', 'granted');

    expect(getState()).toMatchObject({ permission: 'granted', fix: { lat: 42.6526, lon: -73.9107 } });
  });

  it('is not requested again after the user refuses', async () => {
    const { appState, phoneLocation } = await startTrackerWithPermission('undetermined', 'denied');

    await suspendAndResumeApp(appState);

    expect(phoneLocation.callCounts.requestPermission).toBe(1);
  });

  it('is requested again after a one-time grant expires', async () => {
    const { appState, phoneLocation, getState } = await startTrackerWithPermission('undetermined', 'granted');
    phoneLocation.setPermission('undetermined', 'granted');

    await suspendAndResumeApp(appState);

    expect(getState().permission).toBe('granted');
  });

  it.each([
    ['denied', 'permissionDenied'],
    ['approximate', 'approximateLocation'],
  ])('is reported when it is %s', async (permission, expectedProblem) => {
    const { getState } = await startTrackerWithPermission(permission);

    expect(getState().phoneProblem).toBe(expectedProblem);
  });

  it('takes effect on return from the system settings', async () => {
    const { appState, phoneLocation, getState } = await startTrackerWithPermission('denied');
    phoneLocation.setPermission('granted');

    await suspendAndResumeApp(appState);

    expect(getState()).toMatchObject({ phoneProblem: null, fix: { fixSource: 'phone' } });
  });
});

describe("the phone's fix", () => {
  it('is withdrawn once it is stale', async () => {
    const { phoneLocation, getState } = await startTracker();

    phoneLocation.setSignal(false);
    await advanceTime(MAX_FIX_AGE_MS);

    expect(getState().fix).toBeNull();
  });

  it('is never a cached position, however often the system repeats it', async () => {
    const services = createServices();
    services.phoneLocation.setPosition({ timestampMs: Date.now() - 60_000 });
    const { tracker } = await startTracker(services);
    const handleChange = jest.fn();
    tracker.store.subscribe(handleChange);

    await advanceTime(60_000);

    expect(tracker.store.getState().fix).toBeNull();
    expect(handleChange).not.toHaveBeenCalled();
  });

  it("is accepted when the phone's clock is two years ahead of satellite time", async () => {
    const { phoneLocation, getState } = await startTracker();
    const sendPosition = () => phoneLocation.setPosition({ timestampMs: Date.now() - TWO_YEARS_MS });

    sendPosition();
    setInterval(sendPosition, 1000);
    await advanceTime(2 * MAX_FIX_AGE_MS);

    expect(assessFix(getState().fix)).toBe('accepted');
  });

  it('is reported missing when location is switched off during a watch', async () => {
    const { phoneLocation, getState } = await startTracker();

    phoneLocation.setEnabled(false);
    await advanceTime(FALLBACK_DELAY_MS);

    expect(getState().phoneProblem).toBe('locationOff');
  });

  it('arrives after a watch that failed to start', async () => {
    const services = createServices();
    jest.spyOn(services.phoneLocation, 'watchPosition').mockRejectedValueOnce(new Error('Location is unavailable'));
    const { getState } = await startTracker(services);

    await advanceTime(MAX_FIX_AGE_MS);

    expect(getState().fix).not.toBeNull();
  });

  it('is not watched after the last screen leaves', async () => {
    const { phoneLocation, removeWatcher } = await startTracker();

    removeWatcher();
    await advanceTime(0);

    expect(phoneLocation.getWatchCount()).toBe(0);
  });
});

describe('a receiver that arrives as a mock provider', () => {
  async function startTrackerWithMockProvider() {
    const context = await startTracker();
    context.phoneLocation.setPosition({ mocked: true, accuracyM: 0.4 });
    return context;
  }

  it('has its fix accepted', async () => {
    const { getState } = await startTrackerWithMockProvider();

    expect(assessFix(getState().fix)).toBe('accepted');
  });

  it("raises a warning when the phone's own fixes replace it", async () => {
    const { phoneLocation, getState } = await startTrackerWithMockProvider();

    phoneLocation.setPosition({ mocked: false, accuracyM: 5 });

    expect(getState().warning).toBe('mockProviderStopped');
  });

  it('raises a warning when no fix follows for 10 s', async () => {
    const { phoneLocation, getState } = await startTrackerWithMockProvider();

    phoneLocation.setSignal(false);
    await advanceTime(10_000);

    expect(getState().warning).toBe('mockProviderStopped');
  });

  it('clears the warning when it resumes', async () => {
    const { phoneLocation, getState } = await startTrackerWithMockProvider();
    phoneLocation.setPosition({ mocked: false });

    phoneLocation.setPosition({ mocked: true });

    expect(getState().warning).toBeNull();
  });

  it('does not repeat a dismissed warning', async () => {
    const { phoneLocation, tracker, getState } = await startTrackerWithMockProvider();
    phoneLocation.setPosition({ mocked: false });

    tracker.dismissMockProviderWarning();
    await advanceTime(60_000);

    expect(getState().warning).toBeNull();
  });
});
