import PersonLink from '../../components/PersonLink';

export default function Actor({ entry: { actor, action } }) {
  if (actor) return <PersonLink person={actor} />;
  return action.endsWith('Staff') ? "The server's operator" : 'A deleted account';
}
