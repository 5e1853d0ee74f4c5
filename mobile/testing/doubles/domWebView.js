// @expo/dom-webview, with the map's page played by hand. Only text crosses, as on a phone.
import { act, screen } from '@testing-library/react-native';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';

/** Set `loads` to false for a phone whose web view is missing or broken. */
export const webViews = { loads: true };

const messageOf = (type, data) => ({ nativeEvent: { data: JSON.stringify({ type, data }) } });
const callOf = (actionId, args) => messageOf('$$native_action', { uid: 'call', actionId, args });

export function WebView({ ref, injectedJavaScriptObject, onMessage, onRenderProcessGone }) {
  const [page] = useState(() => JSON.parse(JSON.stringify(injectedJavaScriptObject.initialProps)));
  const send = useRef(onMessage);
  send.current = onMessage;

  useImperativeHandle(ref, () => ({
    // Android cannot use a web view again once its process is gone.
    reload() {},
    injectJavaScript(script) {
      if (page.isDead) return;
      const { type, data } = JSON.parse(script.match(/CustomEvent\("[^"]+",(.*)\)\);/)[1]).detail;
      Object.assign(page, type === '$$props' ? data : { result: data.result });
    },
  }));
  useEffect(() => {
    if (webViews.loads)
      Promise.resolve().then(() => act(() => send.current(callOf('onReady', []))));
  }, []);

  return <View testID="map-page" {...{ page, onMessage, onRenderProcessGone }} />;
}

const topPage = () => screen.getAllByTestId('map-page').at(-1).props;

/** The props that the page in view has received. */
export const pageProps = () => topPage().page.props;

/** Calls a function prop as the page does, and gives its result. */
export async function callFromPage(name, ...args) {
  const { page, onMessage } = topPage();
  await act(async () => onMessage(callOf(name, args)));
  return page.result;
}

/** What Android does when it is short of memory, as behind a navigator. */
export function killPage() {
  const { page, onRenderProcessGone } = topPage();
  page.isDead = true;
  return act(async () => onRenderProcessGone({ nativeEvent: { didCrash: false } }));
}
