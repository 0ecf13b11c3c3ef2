import { useEffect, useId, type ReactElement } from 'react';
import { create } from 'zustand';
import { ConfirmDialog } from './confirm';
import { Toast } from './toast';

const useLayers = create<{ ids: string[] }>(() => ({ ids: [] }));

/**
 * Shows toasts and questions. The root and each sheet hold one, and only the newest shows anything: a sheet hides
 * what is under it, and iOS opens a modal only from the topmost one.
 */
export function Notices(): ReactElement | null {
  const id = useId();
  const isTopmost = useLayers(({ ids }) => ids.at(-1) === id);
  useEffect(() => {
    useLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useLayers.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  if (!isTopmost) return null;
  return (
    <>
      <ConfirmDialog />
      <Toast />
    </>
  );
}
