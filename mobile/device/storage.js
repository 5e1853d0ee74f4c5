import AsyncStorage from '@react-native-async-storage/async-storage';
import { storageOver } from './storageOver';

export const storage = storageOver(AsyncStorage);
