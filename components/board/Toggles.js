import { memo } from 'react';
import { useLocale } from '../../contexts/LocaleContext.js';
import { useActions, useSaved } from '../../contexts/ProgressContext.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import Chip from '../Chip.js';
import Row from '../Row.js';

const ICONS = { highlight: 'marker', guide: 'table-row' };

const Toggles = () => {
  const { t } = useLocale();
  const settings = useSaved('settings');
  const { changeSettings } = useActions();

  return (
    <Row wraps={useTheme().isLargeText} isCentered>
      {Object.entries(ICONS).map(([name, icon]) => (
        <Chip
          key={name}
          testID={`tool-${name}`}
          icon={icon}
          label={t(`tools.${name}`)}
          isOn={settings[name]}
          onPress={() => changeSettings({ changes: { [name]: !settings[name] } })}
        />
      ))}
    </Row>
  );
};

export default memo(Toggles);
