import { useMutation } from '@tanstack/react-query';
import LocationBanner from '../../components/location/LocationBanner.js';
import Banner from '../../components/ui/Banner.js';
import RadioRow from '../../components/ui/RadioRow.js';
import RowGroup from '../../components/ui/RowGroup.js';
import Screen from '../../components/ui/Screen.js';
import ScrollContent from '../../components/ui/ScrollContent.js';
import SectionHeading from '../../components/ui/SectionHeading.js';
import { useLocation, useLocationTracker } from '../../hooks/useLocation.js';
import LiveFixCard from './LiveFixCard.js';
import OtherReceiversCard from './OtherReceiversCard.js';
import PairedReceiver from './PairedReceiver.js';
import ReceiverDetailsCard from './ReceiverDetailsCard.js';
import ReceiverScanner from './ReceiverScanner.js';

const SOURCE_OPTIONS = [
  { source: 'phone', label: 'Phone', description: 'Its own GPS, or a receiver that feeds its location' },
  { source: 'gnss', label: 'External receiver', description: 'Paired here, over Bluetooth Low Energy' },
];

/** Chooses the position source, pairs a receiver and shows the live fix. */
export default function LocationSettingsScreen() {
  const tracker = useLocationTracker();
  const { fix, activeSource, receiverStatus, settings } = useLocation();
  const { mutate: updateSettings, isError } = useMutation({
    mutationFn: tracker.updateSettings,
    meta: { showsOwnError: true },
  });
  const usesReceiver = settings.source === 'gnss';

  return (
    <Screen title="Location settings">
      <ScrollContent>
        {isError && (
          <Banner
            tone="error"
            message="These settings could not be saved. They last until the app closes."
            actionLabel="Try again"
            onAction={() => updateSettings({})}
          />
        )}
        <LocationBanner linksToLocationSettings={false} />

        <SectionHeading>Live fix</SectionHeading>
        <LiveFixCard fix={fix} activeSource={activeSource} />

        <SectionHeading>Source</SectionHeading>
        <RowGroup role="radiogroup" aria-label="Source">
          {SOURCE_OPTIONS.map(({ source, ...rowProps }) => (
            <RadioRow
              key={source}
              isSelected={source === settings.source}
              onPress={() => updateSettings({ source })}
              {...rowProps}
            />
          ))}
        </RowGroup>

        {usesReceiver && <SectionHeading>Receiver</SectionHeading>}
        {usesReceiver && settings.receiver && (
          <PairedReceiver
            name={settings.receiver.name}
            status={receiverStatus}
            onForget={() => updateSettings({ receiver: null, receiverModel: '' })}
          />
        )}
        {usesReceiver && !settings.receiver && <ReceiverScanner onPair={(receiver) => updateSettings({ receiver })} />}

        <SectionHeading>Saved with each receiver position</SectionHeading>
        <ReceiverDetailsCard key={settings.receiver?.id} settings={settings} onChange={updateSettings} />

        <SectionHeading>Receiver not listed?</SectionHeading>
        <OtherReceiversCard />
      </ScrollContent>
    </Screen>
  );
}
