import TextLink from './TextLink';

export default function PersonLink({ person }) {
  return <TextLink to={`/users?open=${person.id}`}>{person.handle ? `@${person.handle}` : 'New account'}</TextLink>;
}
