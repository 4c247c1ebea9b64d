import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Card } from './Card';
import { Divider } from './Divider';
import { SectionHeader } from './SectionHeader';

interface ListGroupProps {
  title?: string;
  children: ReactNode;
}

/** A card of rows with a line between each pair. */
export function ListGroup({ title, children }: ListGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title && <SectionHeader title={title} />}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
  card: { paddingVertical: spacing.xxs },
});
