import { StyleSheet, View } from 'react-native';
import { useTheme } from '../contexts/ThemeContext.js';
import { RADIUS } from '../theme/spacing.js';
import Icon from './Icon.js';

const IconTile = ({ icon, tone }) => (
  <View style={[styles.tile, { backgroundColor: useTheme().colors[tone] }]}>
    <Icon name={icon} size={28} tone="onFill" />
  </View>
);

const styles = StyleSheet.create({
  tile: {
    width: 52,
    height: 52,
    borderRadius: RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default IconTile;
