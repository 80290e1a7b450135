import * as Linking from 'expo-linking';
import { create } from 'zustand';

/** The link that waits for the navigator, for a sign-in or for an entity switch. */
export const useLinkStore = create(() => ({ link: null }));

/** Finds `…/links/<purpose>?…` in a URL or in pasted text. Returns null if there is none. */
export function parseLink(text) {
  const match = /\/links\/([\w-]+)\/?\?([^\s<>"#]+)/.exec(text);
  return match && { purpose: match[1], params: Object.fromEntries(new URLSearchParams(match[2])) };
}

/** Opens the route of `purpose` with `params`, after switching to `params.entity_id` if given. */
export function openLink({ purpose, params }) {
  useLinkStore.setState({ link: { purpose, params } });
}

export function openRouteInEntity(entityId, routeName, params) {
  useLinkStore.setState({ link: { routeName, params: { ...params, entity_id: entityId } } });
}

function handleUrl(url) {
  const link = url && parseLink(url);
  if (link) openLink(link);
}

/** Opens the URL that launched the app, and all later ones. Returns a function that unsubscribes. */
export function subscribeToUrls() {
  Linking.getInitialURL().then(handleUrl);
  const subscription = Linking.addEventListener('url', (event) => handleUrl(event.url));
  return () => subscription.remove();
}
