export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const RADIUS = 12;

export const TOUCH_TARGET = 44;

export const COLUMN_WIDTH = 600;
