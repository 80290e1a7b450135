import { useEffect } from 'react';

import { adapters } from '../adapters/registry';
import { useMembership, useMembershipsQuery } from '../api/memberships';
import { linkRoutes } from '../features';
import { openRouteInEntity, useLinkStore } from './links';
import { openRoute } from './navigationRef';
import { linkScreens } from '../pages/auth';
import { dismissDialog } from '../stores/feedbackStore';
import { setActiveEntity } from '../stores/preferencesStore';

function findRouteName({ purpose, routeName }) {
  return Object.hasOwn(linkRoutes, purpose) ? linkRoutes[purpose] : routeName;
}

function openReminder({ entityId, routeName }) {
  openRouteInEntity(entityId, routeName);
}

/** Navigates to the link that was last passed to `openLink`, once that is possible. */
export function useLinkNavigation(isNavigatorReady) {
  const link = useLinkStore((state) => state.link);
  const { data: memberships, isLoading: areMembershipsLoading } = useMembershipsQuery();
  const activeMembership = useMembership();
  // The first memberships reset the stack, which would close a screen opened before.
  const canNavigate = isNavigatorReady && !areMembershipsLoading;

  useEffect(() => adapters.reminders.subscribeToResponses(openReminder), []);

  useEffect(() => {
    const routeName = link && findRouteName(link);
    if (!canNavigate || !routeName) return;
    const linkedMembership = memberships?.find((item) => item.entity_id === link.params.entity_id);
    if (linkedMembership && linkedMembership !== activeMembership) {
      setActiveEntity(linkedMembership.entity_id);
    } else if (activeMembership || routeName in linkScreens) {
      useLinkStore.setState({ link: null });
      dismissDialog();
      openRoute(routeName, link.params);
    }
  }, [canNavigate, link, memberships, activeMembership]);
}
