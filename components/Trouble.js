import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/spacing.js';
import Icon from './Icon.js';
import Label from './Label.js';
import Page from './Page.js';

/** A whole screen that says what went wrong. Its children are the ways on. */
const Trouble = ({ title, body, children }) => (
  <Page>
    <View style={styles.middle}>
      <View style={styles.icon}>
        <Icon name="alert-circle-outline" size={48} tone="muted" />
      </View>
      <Label variant="heading" role="heading" isCentered>
        {title}
      </Label>
      <Label tone="muted" isCentered>
        {body}
      </Label>
      {children}
    </View>
  </Page>
);

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center', gap: SPACE.md, paddingTop: SPACE.md },
  icon: { alignItems: 'center' },
});

export default Trouble;
