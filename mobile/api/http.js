import axios from 'axios';
import Constants from 'expo-constants';

const settings = Constants.expoConfig?.extra ?? {};

/** The app's one axios instance. The web build calls its own origin. */
export const http = axios.create({ baseURL: settings.apiUrl });

// Metro drops this branch, and the modules that it requires, from a release bundle.
if (__DEV__) {
  if (settings.fakeServer) require('./fakeServer/plugIn').plugIn(http);
}
