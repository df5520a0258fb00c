import { useState } from 'react';

export const deviceLanguageTags = () => navigator.languages;

/** 0 is Sunday. Monday where the browser does not say. */
export const firstWeekday = () => {
  try {
    const locale = new Intl.Locale(navigator.language);
    return (locale.getWeekInfo?.() ?? locale.weekInfo).firstDay % 7;
  } catch {
    // It has no week data, or a language tag that is not valid, such as Linux's `en-US@posix`.
    return 1;
  }
};

const DEFAULT_FONT_SIZE = 16;

/** Follows the browser's font size setting. */
export const useDeviceTextScale = () =>
  useState(
    () => parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE,
  )[0];

export const directionProps = (direction) => ({ dir: direction });

export const styleDocument = ({ language, direction, colors }) => {
  Object.assign(document.documentElement, { lang: language, dir: direction });
  Object.assign(document.documentElement.style, {
    backgroundColor: colors.pageTop,
    colorScheme: colors.isDark ? 'dark' : 'light',
  });
};
