import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { FailureNotice } from '../components/common/FailureNotice';
import { MunicipalityPicker } from '../components/common/MunicipalityPicker';
import { Screen } from '../components/layout/Screen';
import { ScreenScrollView } from '../components/layout/ScreenScrollView';
import { AddressSearch } from '../components/search/AddressSearch';
import { CoordinatesForm } from '../components/search/CoordinatesForm';
import { RecentSearches } from '../components/search/RecentSearches';
import { ReferenceForm, type ReferenceFormHandle } from '../components/search/ReferenceForm';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import type { SearchMode } from '../domain/searchEntry';
import { useIsOnline } from '../hooks/useIsOnline';
import { useLocalization } from '../hooks/useLocalization';
import { spacing } from '../theme';

const SEARCH_MODES: SearchMode[] = ['address', 'coords', 'reference'];

export function SearchScreen(): ReactNode {
  const { t } = useLocalization();
  const isOnline = useIsOnline();
  const [activeMode, setActiveMode] = useState<SearchMode>('address');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const referenceFormRef = useRef<ReferenceFormHandle>(null);

  const forms: Record<SearchMode, ReactNode> = {
    address: <AddressSearch />,
    coords: <CoordinatesForm />,
    reference: <ReferenceForm ref={referenceFormRef} onLookUpCode={() => setIsPickerOpen(true)} />,
  };

  function handleModeChange(mode: SearchMode): void {
    Keyboard.dismiss();
    setActiveMode(mode);
  }

  return (
    <Screen
      title={t('search.title')}
      subtitle={t('search.subtitle')}
      headerContent={
        <SegmentedControl
          variant="onDark"
          segments={SEARCH_MODES.map((mode) => ({ value: mode, label: t(`search.modes.${mode}`) }))}
          value={activeMode}
          onChange={handleModeChange}
        />
      }
      overlay={
        isPickerOpen && (
          <MunicipalityPicker
            onClose={() => setIsPickerOpen(false)}
            onSelect={({ inseeCode }) => {
              setIsPickerOpen(false);
              referenceFormRef.current?.setInseeCode(inseeCode);
            }}
          />
        )
      }
    >
      <ScreenScrollView>
        {!isOnline && <FailureNotice failure={{ kind: 'offline', source: 'geocoder' }} />}
        {/* Inactive forms stay mounted, so that they keep what was typed. */}
        {SEARCH_MODES.map((mode) => (
          <View key={mode} style={mode === activeMode ? styles.form : styles.hidden}>
            {forms[mode]}
          </View>
        ))}
        <RecentSearches />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  hidden: { display: 'none' },
});
