import {
  createContext,
  useContext,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard } from 'react-native';

import { commonStrings } from '@/i18n/common';

import { useRequiredContext } from './useRequiredContext';

interface DialogContent {
  title: string;
  message: string;
  /** Rendered between the message and the buttons. */
  details?: ReactNode;
  /** Defaults to Cancel. */
  dismissLabel?: string;
}

interface DialogChoice<T> {
  value: T;
  label: string;
  isDestructive?: boolean;
}

export interface ChoiceDialog extends DialogContent {
  kind: 'choice';
  choices: readonly DialogChoice<unknown>[];
  /** `choiceIndex` is null when the dialog is dismissed. */
  close: (choiceIndex: number | null) => void;
}

export interface ProgressDialog {
  kind: 'progress';
  title: string;
  /** From 0 to 1, or null while the task has reported no progress. */
  fraction: number | null;
}

type Dialog = ChoiceDialog | ProgressDialog;

interface DialogApi {
  /** Resolves to the value of the chosen option, or null when dismissed. */
  requestChoice<T>(content: DialogContent, choices: readonly DialogChoice<T>[]): Promise<T | null>;
  requestConfirmation(
    content: DialogContent & { confirmLabel: string; isDestructive?: boolean },
  ): Promise<boolean>;
  showMessage(content: DialogContent): Promise<void>;
  /** Blocks the screen with a progress dialog until `task` settles. */
  runWithProgress<T>(
    title: string,
    task: (onProgress: (fraction: number) => void) => Promise<T>,
  ): Promise<T>;
}

/** Lets the progress dialog draw before a task blocks the JavaScript thread. */
const PROGRESS_RENDER_DELAY_MS = 50;

function createDialogApi(setDialog: (dialog: Dialog | null) => void): DialogApi {
  let resolveLastChoice: ((value: null) => void) | undefined;

  function requestChoice<T>(
    content: DialogContent,
    choices: readonly DialogChoice<T>[],
  ): Promise<T | null> {
    Keyboard.dismiss();
    // A replaced dialog counts as dismissed, so that its caller does not wait forever.
    resolveLastChoice?.(null);
    return new Promise((resolve) => {
      resolveLastChoice = resolve;
      function close(choiceIndex: number | null): void {
        setDialog(null);
        resolve(choiceIndex === null ? null : (choices[choiceIndex]?.value ?? null));
      }
      setDialog({ ...content, kind: 'choice', choices, close });
    });
  }

  return {
    requestChoice,

    async requestConfirmation({ confirmLabel, isDestructive, ...content }) {
      return (
        (await requestChoice(content, [{ value: true, label: confirmLabel, isDestructive }])) ??
        false
      );
    },

    async showMessage(content) {
      await requestChoice({ dismissLabel: commonStrings.ok, ...content }, []);
    },

    async runWithProgress(title, task) {
      setDialog({ kind: 'progress', title, fraction: null });
      try {
        await new Promise((resolve) => setTimeout(resolve, PROGRESS_RENDER_DELAY_MS));
        return await task((fraction) => setDialog({ kind: 'progress', title, fraction }));
      } finally {
        setDialog(null);
      }
    },
  };
}

const CurrentDialogContext = createContext<Dialog | null>(null);
const DialogApiContext = createContext<DialogApi | null>(null);

export function DialogProvider({ children }: PropsWithChildren): ReactElement {
  const [dialog, setDialog] = useState<Dialog | null>(null);
  const [dialogApi] = useState(() => createDialogApi(setDialog));
  return (
    <DialogApiContext value={dialogApi}>
      <CurrentDialogContext value={dialog}>{children}</CurrentDialogContext>
    </DialogApiContext>
  );
}

export function useDialogs(): DialogApi {
  return useRequiredContext(DialogApiContext);
}

export function useCurrentDialog(): Dialog | null {
  return useContext(CurrentDialogContext);
}
