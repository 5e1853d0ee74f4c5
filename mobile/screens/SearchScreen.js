import { TEXT_LIMITS, textSchema } from '@free-parking-map/rules';
import { useFocusEffect } from '@react-navigation/native';
import {
  startTransition,
  useCallback,
  useDeferredValue,
  useEffect,
  useReducer,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AddressResults } from '../components/search/AddressResults';
import { DistrictResults } from '../components/search/DistrictResults';
import { PastedPosition, readPastedPosition } from '../components/search/PastedPosition';
import { RecentDestinations } from '../components/search/RecentDestinations';
import { Field } from '../components/ui/Field';
import { IconButton } from '../components/ui/IconButton';
import { Screen, useContentStyle } from '../components/ui/Screen';
import { Tabs } from '../components/ui/Tabs';
import { useTheme } from '../hooks/useTheme';
import { useDestinations } from '../stores/trip/destination';
import { space } from '../theme';
import { describeProblem } from '../utils/wording/problems';

const querySchema = textSchema(TEXT_LIMITS.search);

function AddressTab({ query, isBlank }) {
  const recent = useDestinations((state) => isBlank && state.recent);
  const showsRecent = isBlank && recent.length > 0;
  // The results start by reading every address, which can wait until the field is on screen.
  const isFieldShown = useDeferredValue(true, false);
  return (
    <>
      {showsRecent && <RecentDestinations places={recent} />}
      {/* Mounted all along, so that its index is ready by the first letter. */}
      <View style={showsRecent ? styles.hidden : styles.results}>
        {isFieldShown && <AddressResults text={query} />}
      </View>
    </>
  );
}

/**
 * A key that mounts the field anew, and so opens the keyboard. A `focus()` would reach Android before
 * the tab is attached. A driver who comes back from a spot or a district wants no keyboard.
 */
function useVisit(navigation) {
  const [visit, countVisit] = useReducer((count) => count + 1, 0);
  const hasLeftForTab = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (hasLeftForTab.current) countVisit();
      return () => {
        Keyboard.dismiss();
        hasLeftForTab.current = navigation.getParent().getState().routes.length === 1;
      };
    }, [navigation]),
  );
  return visit;
}

export function SearchScreen({ navigation }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [text, setText] = useState('');
  const [tab, setTab] = useState('address');
  const visit = useVisit(navigation);
  const pasted = readPastedPosition(text);
  const problem = pasted ? null : describeProblem(querySchema, text);
  const query = problem ? '' : text.trim();

  // What was typed has done its job once it gives a destination, which then heads the recent ones.
  // The Map is drawn first, since that is where it leads.
  useEffect(
    () =>
      useDestinations.subscribe(({ destination }, before) => {
        if (destination && destination !== before.destination) startTransition(() => setText(''));
      }),
    [],
  );

  function renderResults() {
    if (pasted) return <PastedPosition {...pasted} />;
    if (tab === 'district')
      return <DistrictResults text={query} onTryAddress={() => setTab('address')} />;
    return <AddressTab query={query} isBlank={!text.trim()} />;
  }

  const clearButton = (
    <IconButton
      icon="close-circle"
      label={t('search.clear')}
      color={colors.muted}
      onPress={() => setText('')}
      style={styles.clear}
    />
  );
  return (
    <Screen scroll={false}>
      <View style={[useContentStyle(), styles.controls]}>
        <Field
          key={visit}
          autoFocus
          label={t('search.field')}
          hideLabel
          icon="search"
          placeholder={t(`search.placeholders.${tab}`)}
          value={text}
          onChangeText={setText}
          error={problem}
          trailing={Boolean(text) && clearButton}
          autoCorrect={false}
          enterKeyHint="search"
        />
        <Tabs
          titles={{ address: t('search.tabs.address'), district: t('search.tabs.district') }}
          selected={tab}
          onSelect={setTab}
        />
      </View>
      {renderResults()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { flexGrow: 0, gap: space.xs, paddingBottom: space.xs },
  results: { flex: 1 },
  hidden: { display: 'none' },
  clear: { marginRight: -space.md },
});
