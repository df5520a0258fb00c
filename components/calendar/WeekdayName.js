import { useLocale } from '../../contexts/LocaleContext.js';
import Label from '../Label.js';

// Seven have to share one row.
const MAX_SIZE = 14;

const WeekdayName = ({ weekday, style }) => (
  <Label variant="small" tone="muted" maxSize={MAX_SIZE} isCentered style={style}>
    {useLocale().shortWeekday(weekday)}
  </Label>
);

export default WeekdayName;
