// public/index.html declares Inter, so that a browser fetches it while it fetches the script.
import ICON_FONT from '../assets/icons/font.ttf';
import { ICON_FAMILY } from './type.js';

const icons = new FontFace(ICON_FAMILY, `url(${ICON_FONT})`, { display: 'block' });
document.fonts.add(icons);
icons.load().catch(() => {});

/** A browser holds text back by itself until its font has come. */
export const useAreFontsReady = () => true;
