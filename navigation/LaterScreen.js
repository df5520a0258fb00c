import { Platform } from 'react-native';
import Button from '../components/Button.js';
import Page from '../components/Page.js';
import TitleBar from '../components/TitleBar.js';
import Trouble from '../components/Trouble.js';
import { useLocale } from '../contexts/LocaleContext.js';
import usePiece from '../contexts/usePiece.js';
import { createPiece } from '../utils/piece.js';

// One piece for them all: Expo puts whatever two pieces share into the first load.
const SCREENS =
  Platform.OS === 'web'
    ? createPiece(() => import('./laterScreens.js'))
    : { get: () => require('./laterScreens.js') };

/** Fetches the screens ahead of the first tap. If that fails, showing one tries again. */
export const fetchLaterScreens = () => SCREENS.load?.().catch(() => {});

/** Shows the screen that its route names, once a browser has fetched it. */
const LaterScreen = ({ route, navigation }) => {
  const { t } = useLocale();
  const { value: screens, failure } = usePiece(SCREENS);

  if (screens) {
    const Screen = screens.default[route.name]().default;
    return <Screen route={route} navigation={navigation} />;
  }
  if (!failure) return <Page header={<TitleBar title={t('common.loading')} />} />;

  return (
    <Trouble title={t('trouble.screenNotLoaded')} body={t('trouble.notLoadedBody')}>
      <Button testID="load-retry" isPrimary label={t('trouble.tryAgain')} onPress={failure.retry} />
      <Button testID="back" label={t('common.back')} onPress={navigation.goBack} />
    </Trouble>
  );
};

export default LaterScreen;
