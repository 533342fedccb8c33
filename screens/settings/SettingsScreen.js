import ListRow from '../../components/ui/ListRow.js';
import RadioChips from '../../components/ui/RadioChips.js';
import RowGroup from '../../components/ui/RowGroup.js';
import Screen from '../../components/ui/Screen.js';
import ScrollContent from '../../components/ui/ScrollContent.js';
import SectionHeading from '../../components/ui/SectionHeading.js';
import { useSession } from '../../hooks/useSession.js';
import { useThemePreference } from '../../hooks/useThemePreference.js';
import { ROUTES } from '../../navigation/routes.js';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

/** The theme, and links to Location settings, Account and About. */
export default function SettingsScreen({ navigation }) {
  const { user } = useSession();
  const [themePreference, setThemePreference] = useThemePreference();

  return (
    <Screen title="Settings" isRoot>
      <ScrollContent>
        <RowGroup>
          <ListRow
            icon="crosshairs-gps"
            title="Location settings"
            subtitle="Phone or GNSS receiver"
            onPress={() => navigation.navigate(ROUTES.locationSettings)}
          />
          <ListRow
            icon="account-circle-outline"
            title="Account"
            subtitle={user.email}
            onPress={() => navigation.navigate(ROUTES.account)}
          />
          <ListRow
            icon="delete-restore"
            title="Deleted projects"
            subtitle="A project’s lead can restore it"
            onPress={() => navigation.navigate(ROUTES.recentlyDeleted, {})}
          />
          <ListRow
            icon="information-outline"
            title="About Sedgeline"
            subtitle="Version and data credits"
            onPress={() => navigation.navigate(ROUTES.about)}
          />
        </RowGroup>
        <SectionHeading>Theme</SectionHeading>
        <RadioChips label="Theme" options={THEME_OPTIONS} value={themePreference} onChange={setThemePreference} />
      </ScrollContent>
    </Screen>
  );
}
