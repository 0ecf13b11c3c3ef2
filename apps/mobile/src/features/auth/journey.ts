import { useLocalSearchParams } from 'expo-router';

/** A path inside the app. A link cannot use `next` to send someone to another site. */
export function safePath(next: unknown): string {
  return typeof next === 'string' && /^\/\w/.test(next) ? next : '/';
}

interface Journey {
  /** Where to go once signed in. */
  next: string;
  /** The address that an invite was sent to. */
  email: string;
  /** The same, to hand from one signed-out screen to another. */
  params: { next?: string; email?: string };
}

export function useJourney(): Journey {
  const { next, email } = useLocalSearchParams<Journey['params']>();
  return {
    next: safePath(next),
    email: email ?? '',
    params: { ...(next && { next }), ...(email && { email }) },
  };
}
