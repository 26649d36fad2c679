import { useRef } from 'react';
import Button from './Button';

/** A button that opens the file picker. The same file can be picked again after it has been corrected. */
export default function FileButton({ label, accept, multiple, onPick, ...props }) {
  const input = useRef();

  function pick({ target }) {
    if (target.files.length) onPick([...target.files]);
    target.value = '';
  }

  return (
    <>
      <Button onClick={() => input.current.click()} {...props}>
        {label}
      </Button>
      <input ref={input} hidden type="file" accept={accept} multiple={multiple} onChange={pick} />
    </>
  );
}
