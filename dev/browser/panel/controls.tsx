import { useId, useState, type PropsWithChildren } from 'react';
import { iconPaths, type IconName } from '../../../src/design/iconPaths';
import type { WritableLive } from '../../../src/live/live';
import { messageOf } from '../../../src/text/messageOf';
import { useSimulator, useValue } from '../simulator/simulator';

export function Icon({ name, size = 16 }: { name: IconName; size?: number }) {
  return (
    <svg width={size} height={size} viewBox="0 0 24 24" fill="none" aria-hidden>
      <path
        d={iconPaths[name]}
        stroke="currentColor"
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </svg>
  );
}

export const Note = ({ children }: PropsWithChildren) => <p className="note">{children}</p>;

export function Problem({ children }: PropsWithChildren) {
  return children ? (
    <p className="note" role="alert">
      {children}
    </p>
  ) : null;
}

/** A row of buttons that wraps. */
export const Buttons = ({ children }: PropsWithChildren) => (
  <div className="buttons">{children}</div>
);

export function useTask() {
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);
  async function run(task: () => unknown) {
    setBusy(true);
    setProblem(null);
    try {
      await task();
    } catch (error) {
      setProblem(messageOf(error));
    }
    setBusy(false);
  }
  return { busy, problem, run };
}

interface ButtonProps {
  label: string;
  icon?: IconName;
  danger?: boolean;
  disabled?: boolean;
  /** The button is disabled until this resolves, and shows why if it rejects. */
  onPress: () => unknown;
}

export function Button({ label, icon, danger, disabled, onPress }: ButtonProps) {
  const { busy, problem, run } = useTask();
  return (
    <>
      <button
        className={danger ? 'button danger' : 'button'}
        disabled={disabled || busy}
        onClick={() => void run(onPress)}
      >
        {icon && <Icon name={icon} />}
        {label}
      </button>
      <Problem>{problem}</Problem>
    </>
  );
}

export function Close({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <button className="close" aria-label={label} onClick={onPress}>
      <Icon name="close" />
    </button>
  );
}

interface FileButtonProps {
  label: string;
  icon?: IconName;
  accept?: string;
  multiple?: boolean;
  onFiles: (files: File[]) => unknown;
}

export function FileButton({ label, icon = 'file', onFiles, ...input }: FileButtonProps) {
  const { problem, run } = useTask();
  function take(field: HTMLInputElement) {
    const files = [...(field.files ?? [])];
    // Or choosing the same file again would count as no change.
    field.value = '';
    if (files.length > 0) void run(() => onFiles(files));
  }
  return (
    <>
      <label className="button">
        <Icon name={icon} />
        {label}
        <input className="unseen" type="file" {...input} onChange={({ target }) => take(target)} />
      </label>
      <Problem>{problem}</Problem>
    </>
  );
}

export function Toggle({ label, live }: { label: string; live: WritableLive<boolean> }) {
  return (
    <label className="control">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={useValue(live)}
        onChange={({ target }) => live.set(target.checked)}
      />
    </label>
  );
}

interface ChoiceProps<T> {
  label: string;
  live: WritableLive<T>;
  options: readonly (readonly [value: NoInfer<T>, label: string])[];
}

/** A few short options side by side. */
export function Choice<T>({ label, live, options }: ChoiceProps<T>) {
  const chosen = useValue(live);
  const name = useId();
  return (
    <div className="control" role="radiogroup" aria-label={label}>
      {label}
      <div className="segments">
        {options.map(([value, text]) => (
          <label key={text}>
            <input
              className="unseen"
              type="radio"
              name={name}
              checked={value === chosen}
              onChange={() => live.set(value)}
            />
            {text}
          </label>
        ))}
      </div>
    </div>
  );
}

/** Many or long options in a menu. */
export function Select<T>({ label, live, options }: ChoiceProps<T>) {
  const chosen = useValue(live);
  const id = useId();
  return (
    <div className="control">
      <label htmlFor={id}>{label}</label>
      <select
        id={id}
        value={options.find(([value]) => value === chosen)?.[1]}
        onChange={({ target }) => live.set(options[target.selectedIndex]![0])}
      >
        {options.map(([, text]) => (
          <option key={text}>{text}</option>
        ))}
      </select>
    </div>
  );
}

export const PERMISSION_OPTIONS = [
  ['undetermined', 'Not asked'],
  ['granted', 'Allowed'],
  ['denied', 'Denied'],
] as const;

/** Changed as in the Settings app, so that the app finds out on its return to the foreground. */
export function PermissionSelect<T>({ live, ...props }: ChoiceProps<T>) {
  const { whileAway } = useSimulator();
  const set = (value: T) => whileAway(() => live.set(value));
  return <Select {...props} live={{ ...live, set }} />;
}

export function Readout({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <label className="control">
      {label}
      <output>{children}</output>
    </label>
  );
}

interface FieldProps {
  label: string;
  placeholder: string;
  /** Called on Enter. What it throws is shown under the field. */
  onSubmit: (text: string) => unknown;
}

export function Field({ label, placeholder, onSubmit }: FieldProps) {
  const { problem, run } = useTask();
  return (
    <>
      <label className="control">
        {label}
        <input
          type="text"
          placeholder={placeholder}
          enterKeyHint="go"
          onKeyDown={({ key, currentTarget: { value } }) =>
            key === 'Enter' && void run(() => onSubmit(value))
          }
        />
      </label>
      <Problem>{problem}</Problem>
    </>
  );
}

/** For a switch that is on while the value is false, such as airplane mode. */
export function inverted(live: WritableLive<boolean>): WritableLive<boolean> {
  return {
    get: () => !live.get(),
    set: (value) => live.set(!value),
    subscribe: (listener) => live.subscribe((value) => listener(!value)),
  };
}
