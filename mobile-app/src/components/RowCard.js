import { Children } from 'react';
import { View } from 'react-native';
import CardSlice from './CardSlice';

/** A white card of rows, with a hairline between them. */
export default function RowCard({ children, ...props }) {
  const rows = Children.toArray(children);
  return (
    <View {...props}>
      {rows.map((row, index) => (
        <CardSlice key={row.key} first={index === 0} last={index === rows.length - 1}>
          {row}
        </CardSlice>
      ))}
    </View>
  );
}
