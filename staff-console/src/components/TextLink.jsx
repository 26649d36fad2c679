import { Link } from 'react-router';

export default function TextLink(props) {
  return (
    <Link className="-my-3 inline-block max-w-full min-w-0 py-3 font-semibold text-link hover:underline" {...props} />
  );
}
