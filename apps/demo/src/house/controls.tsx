import type { LucideIcon } from 'lucide-react';
import { useId, type ButtonHTMLAttributes, type ReactElement, type ReactNode } from 'react';

type ButtonProps = ButtonHTMLAttributes<HTMLButtonElement> & { icon?: LucideIcon };

export function Button({ icon: Icon, children, className = '', ...rest }: ButtonProps): ReactElement {
  return (
    <button type="button" className={`button ${className}`} {...rest}>
      {Icon && <Icon size={18} strokeWidth={1.5} />}
      {children}
    </button>
  );
}

export function IconButton({ label, ...rest }: ButtonProps & { label: string }): ReactElement {
  return <Button className="bare" aria-label={label} title={label} {...rest} />;
}

interface SwitchProps {
  label: string;
  on: boolean;
  /** Which position is the one that will cause trouble, and is coloured to say so. */
  alarm?: boolean;
  onChange(on: boolean): void;
}

export function Switch({ label, on, alarm = false, onChange }: SwitchProps): ReactElement {
  return (
    <button
      type="button"
      role="switch"
      className="switch"
      aria-checked={on}
      data-alarm={on === alarm}
      onClick={() => onChange(!on)}
    >
      <span className="track" />
      {label}
    </button>
  );
}

interface ChoiceProps<Value extends string> {
  label: string;
  hideLabel?: boolean;
  value: string;
  options: Record<Value, ReactNode>;
  onChange(value: Value): void;
}

export function Choice<Value extends string>(props: ChoiceProps<Value>): ReactElement {
  const { label, hideLabel, value, options, onChange } = props;
  const name = useId();
  return (
    <div className="choice" role="radiogroup" aria-label={label}>
      {!hideLabel && <span className="soft">{label}</span>}
      <div className="segments">
        {(Object.entries(options) as [Value, ReactNode][]).map(([option, text]) => (
          <label key={option}>
            <input type="radio" name={name} checked={option === value} onChange={() => onChange(option)} />
            <span>{text}</span>
          </label>
        ))}
      </div>
    </div>
  );
}

interface SectionProps {
  title: string;
  actions?: ReactNode;
  children: ReactNode;
}

/** A part of the sheet, headed by an annotation and a rule to the edge. */
export function Section({ title, actions, children }: SectionProps): ReactElement {
  return (
    <section aria-label={title}>
      <div className="section-head">
        <h2 className="caption">{title}</h2>
        <span className="rule" />
        {actions}
      </div>
      {children}
    </section>
  );
}
