import Icon from './Icon.js';
import ListRow from './ListRow.js';

const RadioRow = ({ isChosen, isLocked, ...rest }) => {
  const radio = isChosen ? 'radiobox-marked' : 'radiobox-blank';
  return (
    <ListRow
      role="radio"
      aria-checked={isChosen}
      trailing={<Icon name={isLocked ? 'lock' : radio} tone={isChosen ? 'accent' : 'muted'} />}
      {...rest}
    />
  );
};

export default RadioRow;
