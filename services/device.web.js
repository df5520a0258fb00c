import { useState } from 'react';

export const deviceLanguageTags = () => navigator.languages;

/** 0 is Sunday. Monday where the browser does not say. */
export const firstWeekday = () => {
  const locale = new Intl.Locale(navigator.language);
  return ((locale.getWeekInfo?.() ?? locale.weekInfo)?.firstDay ?? 1) % 7;
};

const DEFAULT_FONT_SIZE = 16;

/** Follows the browser's font size setting. */
export const useDeviceTextScale = () =>
  useState(
    () => parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE,
  )[0];

export const directionProps = (direction) => ({ dir: direction });

export const dressPage = ({ language, direction, colors }) => {
  Object.assign(document.documentElement, { lang: language, dir: direction });
  Object.assign(document.documentElement.style, {
    backgroundColor: colors.pageTop,
    colorScheme: colors.isDark ? 'dark' : 'light',
  });
};
