import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Text } from './Text';

export function SectionTitle({ children }) {
  return (
    <Text role="heading" aria-level={2} variant="section" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ title: { marginTop: space.sm } });
