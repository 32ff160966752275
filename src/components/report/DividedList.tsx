import { Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from '../ui/Divider';

type Props = { children: ReactElement[] };

/** Keyed rows with a divider between them, and no card around them. */
export function DividedList({ children: rows }: Props): ReactNode {
  return (
    <View>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
