import { SectionList, StyleSheet } from 'react-native';
import { useContentStyle } from '../ui/Screen';
import { SectionTitle } from '../ui/SectionTitle';

/** Titled sections under the search field. A tap works at once, with the keyboard still open. */
export function ResultList(props) {
  return (
    <SectionList
      renderSectionHeader={({ section }) => <SectionTitle>{section.title}</SectionTitle>}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      initialNumToRender={20}
      contentContainerStyle={[useContentStyle(), styles.underField]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ underField: { paddingTop: 0 } });
