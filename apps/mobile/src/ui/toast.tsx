import { messageOf } from '@smart-lock/app-core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { Icon } from './icon';
import { Text } from './text';
import { FORM_WIDTH, makeStyles, RADIUS, space } from './theme';

const SHOWN_MS = { done: 3500, failed: 8000 };

interface Note {
  message: string;
  kind: keyof typeof SHOWN_MS;
}

const useToast = create<{ note?: Note }>(() => ({}));
let timer: ReturnType<typeof setTimeout> | undefined;

function show(note: Note): void {
  useToast.setState({ note });
  AccessibilityInfo.announceForAccessibility(note.message);
  clearTimeout(timer);
  timer = setTimeout(() => useToast.setState({ note: undefined }), SHOWN_MS[note.kind]);
}

/** Says for a moment that something worked. */
export function toast(message: string): void {
  show({ message, kind: 'done' });
}

/** Shows the failure of an action that has no form to show it in. */
export function toastError(error: unknown): void {
  show({ message: messageOf(error), kind: 'failed' });
}

export function Toast(): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { note } = useToast();
  return (
    <View role="status" style={[styles.host, { top: top + space.sm }]}>
      {note && (
        <View style={[styles.toast, styles[note.kind]]}>
          <Icon shape={note.kind === 'done' ? CircleCheck : CircleAlert} tone="onAccent" />
          <Text variant="label" tone="onAccent">
            {note.message}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  host: {
    position: 'absolute',
    zIndex: 2,
    left: space.huge,
    right: space.huge,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: FORM_WIDTH,
    flexShrink: 1,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: RADIUS,
  },
  done: { backgroundColor: colors.ink },
  failed: { backgroundColor: colors.danger },
}));
