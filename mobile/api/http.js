import axios from 'axios';
import Constants from 'expo-constants';

const { apiUrl } = Constants.expoConfig?.extra ?? {};

/** The app's one axios instance. The web build calls its own origin. */
export const http = axios.create({ baseURL: apiUrl });
