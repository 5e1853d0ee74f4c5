import { Image } from 'react-native';
import { sizes } from '../../theme';

export function Logo({ size = sizes.logo }) {
  return (
    <Image
      source={require('../../assets/logo.png')}
      style={{ width: size, height: size }}
      aria-hidden
    />
  );
}
