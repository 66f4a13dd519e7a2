import type { ReactNode } from 'react';
import { create } from 'zustand';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Null leaves one button, for a notice. */
  cancelLabel?: string | null;
  destructive?: boolean;
}

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

interface Interruption {
  label: string;
  content: ReactNode;
}

interface Overlays {
  /** Mounted hosts, oldest first. The last one draws, since a native modal hides all that lies under it. */
  hosts: string[];
  question?: Question & { answer: (confirmed: boolean) => void };
  interruption?: Interruption;
  toast?: Toast & { id: number };
}

export const useOverlays = create<Overlays>(() => ({ hosts: [] }));

/** Asks a question in a dialog. `Alert.alert` does nothing in a browser. */
export function confirm(question: Question): Promise<boolean> {
  useOverlays.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean) => {
      useOverlays.setState({ question: undefined });
      resolve(confirmed);
    };
    useOverlays.setState({ question: { ...question, answer } });
  });
}

/** Covers the app and any open modal, which stay as they are under it. Only the returned function ends it. */
export function interrupt(interruption: Interruption): () => void {
  useOverlays.setState({ interruption, toast: undefined });
  return () => useOverlays.setState({ interruption: undefined });
}

export function toast(message: string, action?: Toast['action']) {
  useOverlays.setState((state) => ({ toast: { message, action, id: (state.toast?.id ?? 0) + 1 } }));
}
