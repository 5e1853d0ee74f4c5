import Constants from 'expo-constants';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { NativeSurface } from './NativeSurface';
import { PageSurface } from './PageSurface';

const NATIVE_READY_MS = 5000;

// Until the app is closed, so that the next map does not make the driver wait again.
const useNativeMap = create(() => ({ hasFailed: false }));

/**
 * Android's own map crashes without a Google key, and never becomes ready without Google's
 * services. Leaflet in a web view then takes its place.
 */
function AndroidSurface({ onReady, ...props }) {
  const [isReady, setReady] = useState(false);
  const hasFailed = useNativeMap((state) => state.hasFailed) && !isReady;
  const isNative = Boolean(Constants.expoConfig?.extra?.hasGoogleMapsKey) && !hasFailed;

  useEffect(() => {
    if (!isNative || isReady) return undefined;
    const timer = setTimeout(() => useNativeMap.setState({ hasFailed: true }), NATIVE_READY_MS);
    return () => clearTimeout(timer);
  }, [isNative, isReady]);

  function becomeReady() {
    setReady(true);
    onReady();
  }

  if (!isNative) return <PageSurface {...props} onReady={onReady} />;
  return <NativeSurface {...props} onReady={becomeReady} />;
}

/** Draws what MapCanvas has worked out. `view` places the map once; `ref.show(view)` moves it. */
export const MapSurface = Platform.OS === 'android' ? AndroidSurface : NativeSurface;
