import { useId } from 'react';

/**
 * A labelled input whose `onChange` gets the text. With `options` (`{ value: label }`) it is a select, with `rows` a
 * text area, and `suggestions` are offered as one types.
 */
export default function Field({ label, hint, error, options, suggestions, onChange, className = '', ...props }) {
  const id = useId();
  const Control = options ? 'select' : props.rows ? 'textarea' : 'input';
  return (
    <div className={`flex min-w-0 flex-col gap-1 ${className}`}>
      <label htmlFor={id} className="eyebrow">
        {label}
      </label>
      <Control
        id={id}
        list={suggestions && `${id}-list`}
        aria-invalid={Boolean(error)}
        aria-describedby={error || hint ? `${id}-note` : undefined}
        onChange={(event) => onChange(event.target.value)}
        className="min-h-11 w-full rounded-sm border border-field bg-card px-3 py-2 placeholder:text-quiet disabled:bg-page aria-invalid:border-bad"
        {...props}
      >
        {options &&
          Object.entries(options).map(([value, name]) => (
            <option key={value} value={value}>
              {name}
            </option>
          ))}
      </Control>
      {suggestions && (
        <datalist id={`${id}-list`}>
          {suggestions.map((value) => (
            <option key={value} value={value} />
          ))}
        </datalist>
      )}
      {(error || hint) && (
        <p
          id={`${id}-note`}
          role={error ? 'alert' : undefined}
          className={`text-xs ${error ? 'font-semibold text-bad' : 'text-quiet'}`}
        >
          {error || hint}
        </p>
      )}
    </div>
  );
}
