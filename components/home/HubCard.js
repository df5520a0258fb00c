import { StyleSheet } from 'react-native';
import { SPACE } from '../../theme/spacing.js';
import Card from '../Card.js';
import Icon from '../Icon.js';
import IconTile from '../IconTile.js';
import ListRow from '../ListRow.js';

/** `action` is a button of its own, in the chevron's place. */
const HubCard = ({ icon, tone, action, ...rest }) => (
  <Card isFlush style={[styles.card, action && styles.withAction]}>
    <ListRow
      variant="heading"
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={!action && <Icon name="chevron-right" size={24} />}
      style={styles.main}
      {...rest}
    />
    {action}
  </Card>
);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  withAction: { paddingEnd: SPACE.md },
  main: { flex: 1 },
});

export default HubCard;
