import Row from './Row';
import Text from './Text';

/** A heading, with a link or a total beside it as `children`. */
export default function SectionTitle({ title, children }) {
  return (
    <Row between>
      <Text role="heading" aria-level={2} variant="heading" grow>
        {title}
      </Text>
      {children}
    </Row>
  );
}
