import { useId, type ReactElement, type ReactNode } from 'react';
import type { PreviewPhone, PreviewSettings } from '../PreviewPhone';

export interface SectionProps extends Omit<PreviewPhone, 'getSettings'> {
  settings: PreviewSettings;
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export type SelectOptions<Value extends string> = readonly (readonly [
  value: Value,
  label: string,
])[];

interface SelectProps<Value extends string> {
  label: string;
  value: Value;
  options: SelectOptions<Value>;
  onChange: (value: Value) => void;
}

export function Select<Value extends string>(props: SelectProps<Value>): ReactElement {
  const { label, value, options, onChange } = props;
  const id = useId();

  function selectOption(index: number): void {
    const option = options[index];
    if (option) {
      onChange(option[0]);
    }
  }

  return (
    <div className="row">
      <label htmlFor={id}>{label}</label>
      <select id={id} value={value} onChange={event => selectOption(event.target.selectedIndex)}>
        {options.map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </div>
  );
}

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Switch({ label, isOn, onChange }: SwitchProps): ReactElement {
  return (
    <label className="row">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}
