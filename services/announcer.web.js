// react-native-web has no announcements, so they go through a live region that takes no room.
const region = document.createElement('div');
region.setAttribute('aria-live', 'polite');
region.style.cssText = 'position:fixed;top:0;width:1px;height:1px;overflow:hidden;opacity:0';
document.body.append(region);

const KEPT_MS = 5000;

// A line each, so that none replaces another and the same words twice are spoken twice.
export const announce = (text) => {
  const line = document.createElement('div');
  line.textContent = text;
  region.append(line);
  setTimeout(() => line.remove(), KEPT_MS);
};

export const groupProps = (role, label) => ({ role, 'aria-label': label });
