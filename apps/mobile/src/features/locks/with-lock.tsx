import { can, rolesThatCan, type Ability } from '@smart-lock/access';
import { lockView, type LockView } from '@smart-lock/app-core';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { useCallback, type ComponentType, type ReactElement } from 'react';
import { usePhoneState } from '../../lib/use-phone';
import { EmptyState, Loading, Screen } from '../../ui';

export interface LockScreenProps {
  view: LockView;
}

/** Gives a screen the lock that its path names, and returns to Locks when that lock is removed or taken away. */
export function withLock(
  LockScreen: ComponentType<LockScreenProps>,
  ability: Ability = 'use',
): ComponentType {
  return function WithLock(): ReactElement {
    const { id } = useLocalSearchParams<{ id: string }>();
    const state = usePhoneState();
    const view = lockView(state, id);
    const isGone = !view && state.locksLoaded;
    useFocusEffect(
      useCallback(() => {
        if (isGone) router.dismissTo('/');
      }, [isGone]),
    );
    if (view && can(view.lock.role, ability)) return <LockScreen key={id} view={view} />;
    const holders = rolesThatCan(ability).includes('admin') ? 'the owner and admins' : 'the owner';
    return (
      <Screen title={view?.lock.name ?? 'Lock'} back="/">
        {view ? <EmptyState icon={ShieldOff} title={`This is for ${holders} of the lock.`} /> : <Loading />}
      </Screen>
    );
  };
}
