import { TEXT_LIMITS, textSchema } from '@free-parking-map/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AddressResults } from '../components/search/AddressResults';
import { DistrictResults } from '../components/search/DistrictResults';
import { Field } from '../components/ui/Field';
import { IconButton } from '../components/ui/IconButton';
import { Screen, useContentStyle } from '../components/ui/Screen';
import { Tabs } from '../components/ui/Tabs';
import { useTheme } from '../hooks/useTheme';
import { space } from '../theme';
import { describeProblem } from '../utils/wording/problems';

const querySchema = textSchema(TEXT_LIMITS.search);

export function SearchScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [text, setText] = useState('');
  const [tab, setTab] = useState('address');
  const problem = describeProblem(querySchema, text);
  const query = problem ? '' : text.trim();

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
      {tab === 'address' ? (
        <AddressResults text={query} />
      ) : (
        <DistrictResults text={query} onTryAddress={() => setTab('address')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { flexGrow: 0, gap: space.xs, paddingBottom: space.xs },
  clear: { marginRight: -space.md },
});
