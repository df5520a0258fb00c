import { Component } from 'react';
import { useLocale } from '../contexts/LocaleContext.js';
import Button from './Button.js';
import Trouble from './Trouble.js';

export const CrashNotice = ({ onLeave }) => {
  const { t } = useLocale();
  return (
    <Trouble title={t('trouble.crashTitle')} body={t('trouble.crashBody')}>
      <Button testID="crash-home" isPrimary label={t('trouble.toHome')} onPress={onLeave} />
    </Trouble>
  );
};

/** After a fault, shows `fallback(leave)`. Leaving mounts the children afresh. */
class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    const { children, fallback } = this.props;
    return this.state.hasFailed ? fallback(() => this.setState({ hasFailed: false })) : children;
  }
}

export default ErrorBoundary;
