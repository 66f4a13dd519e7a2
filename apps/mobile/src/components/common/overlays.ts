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

interface Overlays {
  /** Mounted hosts, oldest first. The last one draws, since a native modal hides all that lies under it. */
  hosts: string[];
  question?: Question & { answer: (confirmed: boolean) => void };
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

export function toast(message: string, action?: Toast['action']) {
  useOverlays.setState((state) => ({ toast: { message, action, id: (state.toast?.id ?? 0) + 1 } }));
}
