import { useEffect, useId, useRef } from 'react';
import { createPortal } from 'react-dom';

/** A modal panel, shown while it is mounted. Escape calls `onClose`. */
export default function Dialog({ title, onClose, children }) {
  const dialog = useRef();
  const titleId = useId();

  useEffect(() => {
    const opener = document.activeElement;
    dialog.current.showModal();
    return () => opener.focus();
  }, []);

  return createPortal(
    <dialog
      ref={dialog}
      aria-labelledby={titleId}
      onClose={onClose}
      className="m-auto w-md max-w-[calc(100%-2rem)] scroll-pb-40 flex-col gap-4 rounded-lg bg-card p-6 text-ink backdrop:bg-ink/60 open:flex"
    >
      <h2 id={titleId} className="text-lg">
        {title}
      </h2>
      {children}
    </dialog>,
    document.body,
  );
}
