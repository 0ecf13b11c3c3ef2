import type { ReactElement } from 'react';
import { create } from 'zustand';
import { Button } from './button';
import { Overlay } from './overlay';
import { Text } from './text';

export interface Question {
  title: string;
  message: string;
  /** Names what will happen: "Remove lock", not "OK". */
  action: string;
  cancel?: string;
  danger?: boolean;
}

interface Asking {
  question?: Question & { answer: (agreed: boolean) => void };
}

const useAsking = create<Asking>(() => ({}));

/** Asks in a dialog, on every platform, and resolves with whether the user agreed. */
export function confirm(question: Question): Promise<boolean> {
  useAsking.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (agreed: boolean): void => {
      useAsking.setState({ question: undefined });
      resolve(agreed);
    };
    useAsking.setState({ question: { ...question, answer } });
  });
}

export function ConfirmDialog(): ReactElement | null {
  const { question } = useAsking();
  if (!question) return null;
  const { title, message, action, cancel = 'Cancel', danger, answer } = question;
  return (
    <Overlay
      title={title}
      onClose={() => answer(false)}
      footer={
        <>
          <Button kind={danger ? 'danger' : 'primary'} label={action} onPress={() => answer(true)} />
          <Button kind="quiet" label={cancel} onPress={() => answer(false)} />
        </>
      }
    >
      <Text tone="inkSoft">{message}</Text>
    </Overlay>
  );
}
