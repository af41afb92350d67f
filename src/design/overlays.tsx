import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { createLive } from '../live/live';
import { Button, type ButtonLook } from './Button';
import { Text } from './Text';
import { space } from './theme';

const TOAST_MS = 4500;

export const openSheet = createLive<{
  title: string;
  content: ReactNode;
  form: boolean;
  dismiss: () => void;
} | null>(null);
export const openToast = createLive<{ message: string; tone: 'accent' | 'danger' } | null>(null);

/** Resolves with what the content passes to `close`, or null if the user dismisses the sheet. */
export function showSheet<T = void>(
  title: string,
  render: (close: (result: T | null) => void) => ReactNode,
  /** A form holds typed text, so a stray tap beside it doesn't dismiss it. It needs a Cancel. */
  { form = false } = {},
): Promise<T | null> {
  openSheet.get()?.dismiss();
  return new Promise((resolve) => {
    const close = (result: T | null) => {
      if (openSheet.get() === sheet) openSheet.set(null);
      resolve(result);
    };
    const sheet = { title, form, content: render(close), dismiss: () => close(null) };
    openSheet.set(sheet);
  });
}

interface Question<Value> {
  title: string;
  message?: string;
  choices: readonly { value: Value; label: string; look?: ButtonLook }[];
  cancel?: string;
}

/** Resolves with the chosen value, or null for Cancel. */
export function ask<const Value>({ title, message, choices, cancel = 'Cancel' }: Question<Value>) {
  return showSheet<Value>(title, (close) => (
    <>
      {!!message && <Text color="secondary">{message}</Text>}
      <View style={{ gap: space.s }}>
        {choices.map(({ value, label, look }) => (
          <Button key={label} label={label} look={look} onPress={() => close(value)} />
        ))}
        <Button label={cancel} look="neutral" onPress={() => close(null)} />
      </View>
    </>
  ));
}

export function toast(message: string, tone: 'accent' | 'danger' = 'accent') {
  const shown = { message, tone };
  openToast.set(shown);
  AccessibilityInfo.announceForAccessibility(message);
  setTimeout(() => openToast.get() === shown && openToast.set(null), TOAST_MS);
}
