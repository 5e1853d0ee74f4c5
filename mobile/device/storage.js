import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { storageOver } from './storageOver';
import { undoRefusedWrites } from './undoRefusedWrites';

export const storage = storageOver(
  Platform.OS === 'ios' ? undoRefusedWrites(AsyncStorage) : AsyncStorage,
);
