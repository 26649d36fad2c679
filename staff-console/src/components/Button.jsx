import { LoaderCircle } from 'lucide-react';
import { Link } from 'react-router';

const KINDS = {
  primary: 'border-action bg-action text-ink shadow-glow',
  outline: 'border-outline bg-card text-link',
  plain: 'border-field bg-card text-ink',
  danger: 'border-bad bg-card text-bad',
  bare: 'border-transparent text-quiet',
};

/** `kind` is a key of KINDS. With `to` it is a link. One with only an `icon` needs an `aria-label`. */
export default function Button({ kind = 'outline', icon: Icon, busy, disabled, children, ...props }) {
  const Tag = props.to ? Link : 'button';
  return (
    <Tag
      {...(!props.to && { type: 'button', disabled: disabled || busy })}
      title={props['aria-label']}
      className={`inline-flex min-h-11 min-w-11 shrink-0 items-center justify-center gap-2 rounded-sm border font-semibold hover:brightness-95 active:opacity-70 disabled:opacity-50 ${children ? 'px-4' : ''} ${KINDS[kind]}`}
      {...props}
    >
      {busy ? <LoaderCircle size={18} className="animate-spin" /> : Icon && <Icon size={18} />}
      {children}
    </Tag>
  );
}
