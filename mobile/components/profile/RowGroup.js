import { View } from 'react-native';
import { SectionTitle } from '../ui/SectionTitle';

export function RowGroup({ title, children }) {
  return (
    <View>
      <SectionTitle>{title}</SectionTitle>
      {children}
    </View>
  );
}
