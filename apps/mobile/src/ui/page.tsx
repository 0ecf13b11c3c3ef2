import { StatusBar } from 'expo-status-bar';
import { useRef, type ReactElement, type RefObject } from 'react';
import type { Text } from 'react-native';

/** What surrounds the app: on a phone, the status bar. */
export function PageChrome(): ReactElement {
  return <StatusBar style="auto" />;
}

/** A ref for the screen's heading. The native stack announces a new screen by itself. */
export function usePageTitle(_title: string): RefObject<Text | null> {
  return useRef<Text>(null);
}
