import { create } from 'zustand';
import { isStorageFull } from '@/device/storageFull';
import { i18n } from '@/locales/i18n';
import type { Tone } from '@/theme/tones';
import type { ButtonVariant, IconName } from '@/types/controls';

export interface DialogText {
  tone?: Tone;
  icon?: IconName;
  title: string;
  message?: string;
  /** Shown as a list under the message. */
  details?: string[];
}

interface Choice<Answer> {
  label: string;
  answer: Answer;
  variant?: ButtonVariant;
}

export interface OpenDialog extends DialogText {
  buttons: { label: string; variant?: ButtonVariant; onPress(): void }[];
  dismiss(): void;
}

export const useDialogs = create<{ queue: OpenDialog[] }>(() => ({ queue: [] }));

/** The first choice is the main button. The answer is undefined when the dialog is dismissed. */
export function ask<const Answer>(text: DialogText, choices: Choice<Answer>[]): Promise<Answer | undefined> {
  return new Promise((resolve) => {
    const finish = (answer?: Answer) => {
      useDialogs.setState(({ queue }) => ({ queue: queue.filter((other) => other !== dialog) }));
      resolve(answer);
    };
    const dialog: OpenDialog = {
      ...text,
      buttons: choices.map(({ answer, ...button }) => ({ ...button, onPress: () => finish(answer) })),
      dismiss: () => finish(),
    };
    useDialogs.setState(({ queue }) => ({ queue: [...queue, dialog] }));
  });
}

/** Says nothing if the same words are already showing. */
export async function tell(text: DialogText): Promise<void> {
  const { queue } = useDialogs.getState();
  if (queue.some(({ title, message }) => title === text.title && message === text.message)) return;
  await ask(text, [{ label: i18n.t('common.ok'), answer: true }]);
}

export async function confirm(text: DialogText, label: string, declineLabel?: string): Promise<boolean> {
  const answer = await ask(text, [
    { label, answer: true, variant: text.tone === 'stop' ? 'stop' : 'primary' },
    { label: declineLabel ?? i18n.t('common.cancel'), answer: false },
  ]);
  return answer === true;
}

export async function confirmDiscard(): Promise<boolean> {
  const answer = await ask(
    { tone: 'wait', title: i18n.t('common.unsaved.title'), message: i18n.t('common.unsaved.message') },
    [
      { label: i18n.t('common.unsaved.stay'), answer: false },
      { label: i18n.t('common.unsaved.discard'), answer: true, variant: 'danger' },
    ],
  );
  return answer === true;
}

/** Puts an unexpected error into plain words. */
export function showFailure(error: unknown): Promise<void> {
  const full = isStorageFull(error);
  return tell({
    tone: 'stop',
    title: i18n.t(full ? 'common.failure.fullTitle' : 'common.failure.title'),
    message: i18n.t(full ? 'common.failure.fullMessage' : 'common.failure.message'),
  });
}
